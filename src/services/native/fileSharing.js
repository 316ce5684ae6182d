import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

export const fileSharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    // The receiving app may read the file late, so it stays until deleteTemporaryFiles runs.
    const directoryPath = `${CachesDirectoryPath}/${createUuid()}`;
    const filePath = `${directoryPath}/${fileName}`;
    await mkdir(directoryPath);
    await writeFile(filePath, text, 'utf8');
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
};
