import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

export const getAbsoluteCachePath = (cachePath) => `${CachesDirectoryPath}/${cachePath}`;

export const cacheFiles = {
  createDirectory: (cachePath) => mkdir(getAbsoluteCachePath(cachePath)),
  writeText: (cachePath, text) => writeFile(getAbsoluteCachePath(cachePath), text, 'utf8'),
  readText: (cachePath) => readFile(getAbsoluteCachePath(cachePath), 'utf8'),
  deleteEntry: (cachePath) => unlink(getAbsoluteCachePath(cachePath)),
};
