import { readBytes } from './cacheFiles';
import { downloadFile } from './downloadFile';
import { chooseFile } from './fileInput';

/** Implements the DocumentPicker service. `cache` is that of createCacheFiles. */
export function createDocumentPicker(cache) {
  return {
    async pickFile() {
      const file = await chooseFile('');
      return file && { name: file.name, size: file.size, uri: URL.createObjectURL(file) };
    },
    readText: async ({ uri }) => (await fetch(uri)).text(),
    async copyToCache({ uri }, cachePath) {
      cache.set(cachePath, await readBytes(await fetch(uri)));
    },
    async saveFile(cachePath, mimeType) {
      downloadFile(
        cachePath.split('/').at(-1),
        new Blob([cache.get(cachePath)], { type: mimeType }),
      );
      return true;
    },
  };
}
