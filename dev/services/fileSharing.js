import { downloadFile } from './downloadFile';

export const fileSharing = {
  async shareTextFile({ fileName, mimeType, textChunks }) {
    const buffers = [];
    for (const textChunk of textChunks) {
      // Reading a Blob yields to the event loop, as a file write does on a phone.
      buffers.push(await new Blob([textChunk]).arrayBuffer());
    }
    downloadFile(fileName, new Blob(buffers, { type: mimeType }));
  },
};
