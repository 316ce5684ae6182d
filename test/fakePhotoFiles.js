/** Creates an in-memory PhotoFiles service. `files` maps each path to how it was written. */
export function createFakePhotoFiles() {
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
  };
}
