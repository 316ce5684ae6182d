import { appendFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import { cacheFiles, getAbsoluteCachePath } from './cacheFiles';

export const fileSharing = {
  /**
   * Writes the file as UTF-8, opens the share sheet and resolves when the sheet closes. On iOS the
   * sheet is presented on any open modal, so no modal may close until then.
   *
   * @param {{ fileName: string, mimeType: string, textChunks: Iterable<string> }} file
   */
  async shareTextFile({ fileName, mimeType, textChunks }) {
    // The cache is the only private directory that react-native-share's Android provider serves.
    // The receiving app may read the file late, so it stays until deleteTemporaryFiles runs.
    const directoryName = createUuid();
    const filePath = getAbsoluteCachePath(`${directoryName}/${fileName}`);
    await cacheFiles.createDirectory(directoryName);
    // react-native-fs base64-encodes each argument synchronously on the JavaScript thread.
    for (const textChunk of textChunks) {
      await appendFile(filePath, textChunk, 'utf8');
    }
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
};
