import { strFromU8, strToU8 } from 'fflate';

const FILE_BYTES = 200000;

/** Creates an in-memory PhotoFiles service. `files` maps each path to how it was written. */
export function createFakePhotoFiles(cacheFiles) {
  const files = new Map();
  return {
    files,
    writeResizedJpeg: jest.fn(async (sourceUri, path, maxEdge) => {
      files.set(path, { sourceUri, maxEdge });
    }),
    getUri: jest.fn((path) => `file:///documents/${path}`),
    hasFile: jest.fn(async (path) => files.has(path)),
    deleteFile: jest.fn(async (path) => {
      files.delete(path);
    }),
    listFiles: jest.fn(async () => [...files.keys()]),
    getTotalBytes: jest.fn(async () => files.size * FILE_BYTES),
    copyToCache: jest.fn(async (path, cachePath) => {
      cacheFiles.writeBytes(cachePath, strToU8(JSON.stringify(files.get(path))));
    }),
    moveFromCache: jest.fn(async (cachePath, path) => {
      files.set(path, JSON.parse(strFromU8(cacheFiles.files.get(cachePath))));
      cacheFiles.files.delete(cachePath);
    }),
  };
}
