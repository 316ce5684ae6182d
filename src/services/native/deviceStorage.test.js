import { mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { deviceStorage } from './deviceStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  LibraryDirectoryPath: '/Library',
  TemporaryDirectoryPath: '/tmp',
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';

test('excludes the photos and the database from iCloud backup', async () => {
  const expectedPaths = Platform.select({
    ios: ['/Documents/photos', '/Library/Application Support/com.flipsleeve.app'],
    android: ['/Documents/photos'],
  });

  await deviceStorage.prepareDirectories();

  expect(mkdir.mock.calls).toEqual(
    expectedPaths.map((path) => [path, { NSURLIsExcludedFromBackupKey: true }]),
  );
});

test("deletes picker copies and leaves the system's cache entries", async () => {
  const namesByDirectory = {
    '/Caches': [`rn_image_picker_lib_temp_${UUID}.jpg`, 'http-cache'],
    '/tmp': [`${UUID}.png`, 'com.flipsleeve.app-Inbox'],
  };
  readDir.mockImplementation(async (directory) =>
    namesByDirectory[directory].map((name) => ({ name, path: `${directory}/${name}` })),
  );

  await deviceStorage.deleteTemporaryFiles();

  expect(unlink.mock.calls.flat()).toEqual([
    `/Caches/rn_image_picker_lib_temp_${UUID}.jpg`,
    `/tmp/${UUID}.png`,
    '/tmp/com.flipsleeve.app-Inbox',
  ]);
});
