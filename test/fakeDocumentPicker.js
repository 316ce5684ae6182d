import { posix } from 'node:path';

/** Returns a PickedFile that the fake DocumentPicker can copy. */
export function createPickedFile(name, bytes) {
  return { name, size: bytes.length, uri: `content://documents/${name}`, bytes };
}

/** Creates a DocumentPicker service. `savedFiles` holds each saved file as a PickedFile. */
export function createFakeDocumentPicker(cacheFiles) {
  const savedFiles = [];
  return {
    savedFiles,
    pickFile: jest.fn(async () => null),
    readText: jest.fn(),
    copyToCache: jest.fn(async (file, cachePath) => cacheFiles.writeBytes(cachePath, file.bytes)),
    saveFile: jest.fn(async (cachePath) => {
      savedFiles.push(createPickedFile(posix.basename(cachePath), cacheFiles.files.get(cachePath)));
      return true;
    }),
  };
}
