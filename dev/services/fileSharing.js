import { downloadFile } from './downloadFile';

export const fileSharing = {
  shareTextFile: async ({ fileName, mimeType, text }) =>
    downloadFile(fileName, new Blob([text], { type: mimeType })),
};
