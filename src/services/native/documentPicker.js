import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

/** Copies a picked file into the cache directory and returns the path of the copy. */
async function copyToCache({ uri }) {
  // A fixed ASCII name, because react-native-fs does not percent-decode paths.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return decodeURI(copy.localUri.replace('file://', ''));
}

export const documentPicker = {
  async pickFile() {
    try {
      const [{ name, size, uri }] = await pick();
      return { name, size, uri };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  readText: async (file) => readFile(await copyToCache(file), 'utf8'),
};
