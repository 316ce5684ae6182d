/** Resolves to the content of a Blob or a Response. */
export const readBytes = async (body) => new Uint8Array(await body.arrayBuffer());

/** Implements the CacheFiles service on `cache`, a Map from cache path to Uint8Array. */
export function createCacheFiles(cache) {
  return {
    createDirectory: async () => {},
    async writeText(cachePath, text) {
      cache.set(cachePath, await readBytes(new Blob([text])));
    },
    readText: (cachePath) => new Blob([cache.get(cachePath)]).text(),
    async deleteEntry(cachePath) {
      for (const path of cache.keys()) {
        if (path === cachePath || path.startsWith(`${cachePath}/`)) {
          cache.delete(path);
        }
      }
    },
  };
}
