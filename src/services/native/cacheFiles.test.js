import { mkdir, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { cacheFiles } from './cacheFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  mkdir: jest.fn(),
  readFile: jest.fn(async () => 'Dončić'),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

test('creates a directory in the cache directory', async () => {
  await cacheFiles.createDirectory('work/cards');

  expect(mkdir).toHaveBeenCalledWith('/Caches/work/cards');
});

test('writes text as UTF-8', async () => {
  await cacheFiles.writeText('work/a.json', 'Dončić');

  expect(writeFile).toHaveBeenCalledWith('/Caches/work/a.json', 'Dončić', 'utf8');
});

test('reads text as UTF-8', async () => {
  expect(await cacheFiles.readText('work/a.json')).toBe('Dončić');
  expect(readFile).toHaveBeenCalledWith('/Caches/work/a.json', 'utf8');
});

test('deletes an entry of the cache directory', async () => {
  await cacheFiles.deleteEntry('work');

  expect(unlink).toHaveBeenCalledWith('/Caches/work');
});
