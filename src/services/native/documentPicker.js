import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import noop from 'lodash/noop';
import { getAbsoluteCachePath } from './cacheFiles';

// A fixed ASCII name, because react-native-fs does not percent-decode paths.
const COPY_NAME = 'picked-file';
const REPLACEMENT_CHARACTER = '\uFFFD';

const getFileUri = (path) => encodeURI(`file://${path}`);

/** fetch decodes natively. readFile of react-native-fs blocks the JavaScript thread for seconds. */
async function readUtf8File(path) {
  const response = await fetch(getFileUri(path));
  // For invalid UTF-8, Android inserts replacement characters and iOS returns no text.
  return (await response.text()) ?? REPLACEMENT_CHARACTER;
}

/** Resolves to the first result of a picker call, or to null if the user cancels it. */
async function getFirstResult(resultsPromise) {
  try {
    return (await resultsPromise)[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Calls `consumeCopy(path)` with a local copy of a picked file, then deletes the copy. */
async function runWithLocalCopy({ uri }, consumeCopy) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // keepLocalCopy creates one subdirectory of the cache directory per call.
  const directoryPath = getAbsoluteCachePath(copy.localUri.split('/').at(-2));
  try {
    return await consumeCopy(`${directoryPath}/${COPY_NAME}`);
  } finally {
    await unlink(directoryPath).catch(noop);
  }
}

export const documentPicker = {
  async pickFile() {
    const file = await getFirstResult(pick());
    return file && { name: file.name, size: file.size, uri: file.uri };
  },

  async readText(file) {
    // On Android, keepLocalCopy fails for an empty file.
    return file.size === 0 ? '' : runWithLocalCopy(file, readUtf8File);
  },

  copyToCache: (file, cachePath) =>
    runWithLocalCopy(file, (path) => moveFile(path, getAbsoluteCachePath(cachePath))),

  async saveFile(cachePath, mimeType) {
    const savedFile = await getFirstResult(
      saveDocuments({
        sourceUris: [getFileUri(getAbsoluteCachePath(cachePath))],
        fileName: cachePath.split('/').at(-1),
        mimeType,
        copy: true,
      }),
    );
    if (savedFile?.error) {
      throw new Error(`saveDocuments failed for ${cachePath}: ${savedFile.error}`);
    }
    return savedFile !== null;
  },
};
