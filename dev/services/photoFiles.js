import { del, entries, get, set, values } from 'idb-keyval';
import sumBy from 'lodash/sumBy';
import { readBytes } from './cacheFiles';
import { openObjectStore } from './objectStore';

async function resizeToJpeg(sourceUri, maxEdge) {
  const response = await fetch(sourceUri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  // Keeps the canvas off the GPU, which is slow to read back from.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Implements the PhotoFiles service with blobs in IndexedDB. `cache` is that of createCacheFiles. */
export async function openPhotoFiles(seed, cache) {
  const objectStore = openObjectStore('photos', seed);
  const storedEntries = await entries(objectStore);
  const urisByPath = new Map(
    storedEntries.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  async function writeBlob(path, blob) {
    await set(path, blob, objectStore);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    async writeResizedJpeg(sourceUri, path, maxEdge) {
      await writeBlob(path, await resizeToJpeg(sourceUri, maxEdge));
    },
    getUri: (path) => urisByPath.get(path),
    hasFile: async (path) => urisByPath.has(path),
    async deleteFile(path) {
      await del(path, objectStore);
      urisByPath.delete(path);
    },
    listFiles: async () => [...urisByPath.keys()],
    getTotalBytes: async () => sumBy(await values(objectStore), 'size'),
    async copyToCache(path, cachePath) {
      cache.set(cachePath, await readBytes(await get(path, objectStore)));
    },
    async moveFromCache(cachePath, path) {
      await writeBlob(path, new Blob([cache.get(cachePath)], { type: 'image/jpeg' }));
      cache.delete(cachePath);
    },
  };
}
