import { createStore } from 'idb-keyval';

/** Opens an IndexedDB key-value store. Each `seed` has its own, so it never replaces typed data. */
export function openObjectStore(storeName, seed) {
  return createStore(['flipsleeve', storeName, seed].filter(Boolean).join('-'), storeName);
}
