import { posix } from 'node:path';
import { strFromU8, strToU8 } from 'fflate';
import { createCacheFiles } from '../dev/services/cacheFiles';

/**
 * Creates an in-memory CacheFiles service. `files` maps each cache path to its bytes. As on a
 * phone, `writeBytes` throws if the directory was not created.
 */
export function createFakeCacheFiles() {
  const files = new Map();
  const directories = [];

  function writeBytes(cachePath, bytes) {
    const parentDirectory = posix.dirname(cachePath);
    if (!directories.some((directory) => `${directory}/`.startsWith(`${parentDirectory}/`))) {
      throw new Error(`Directory ${parentDirectory} does not exist`);
    }
    files.set(cachePath, bytes);
  }

  return {
    files,
    writeBytes,
    createDirectory: jest.fn(async (cachePath) => {
      directories.push(cachePath);
    }),
    writeText: jest.fn(async (cachePath, text) => writeBytes(cachePath, strToU8(text))),
    readText: jest.fn(async (cachePath) => strFromU8(files.get(cachePath))),
    deleteEntry: jest.fn(createCacheFiles(files).deleteEntry),
  };
}
