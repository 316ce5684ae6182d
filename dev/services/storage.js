import { get, keys, setMany } from 'idb-keyval';
import { openObjectStore } from './objectStore';

const SLOW_WRITE_MS = 3000;

/** Implements the AsyncStorage methods that the app calls, on IndexedDB. */
export function openStorage(seed) {
  const objectStore = openObjectStore('storage', seed);
  return {
    getItem: async (key) => (await get(key, objectStore)) ?? null,
    setMany: (entries) => setMany(Object.entries(entries), objectStore),
    getAllKeys: () => keys(objectStore),
  };
}

/** Wraps `storage` with the `fault` 'slow', 'write-error' or 'read-error'. */
export function injectStorageFault(storage, fault) {
  // Unreadable data becomes readable once it is overwritten, as a corrupt value does.
  let isUnreadable = fault === 'read-error';
  return {
    ...storage,
    async getItem(key) {
      if (isUnreadable) {
        throw new Error(`Injected read error for key ${key}`);
      }
      return storage.getItem(key);
    },
    async setMany(entries) {
      if (fault === 'write-error') {
        throw new Error(`Injected write error for keys ${Object.keys(entries)}`);
      }
      if (fault === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
      }
      await storage.setMany(entries);
      isUnreadable = false;
    },
  };
}
