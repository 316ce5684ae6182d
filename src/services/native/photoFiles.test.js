import ImageResizer from '@bam.tech/react-native-image-resizer';
import { photoFiles } from './photoFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/resized.JPEG' })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');

beforeEach(() => {
  fileSystem.DocumentDirectoryPath = '/container-1/Documents';
});

test('resizes to JPEG without enlarging and without metadata', async () => {
  await photoFiles.writeResizedJpeg('file:///tmp/a.png', 'photos/a.jpg', 1600);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.png',
    1600,
    1600,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('moves the resized file into the documents directory', async () => {
  await photoFiles.writeResizedJpeg('file:///tmp/a.png', 'photos/a.jpg', 1600);

  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    '/cache/resized.JPEG',
    '/container-1/Documents/photos/a.jpg',
  );
});

test('lists paths relative to the documents directory', async () => {
  fileSystem.readdir.mockResolvedValue(['a.jpg']);

  expect(await photoFiles.listFiles()).toEqual(['photos/a.jpg']);
});

test('does not unlink a missing file', async () => {
  fileSystem.exists.mockResolvedValue(false);

  await photoFiles.deleteFile('photos/a.jpg');

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('sums the sizes of the photo files', async () => {
  fileSystem.readDir.mockResolvedValue([{ size: 300 }, { size: 20 }]);

  expect(await photoFiles.getTotalBytes()).toBe(320);
});

test('copies a photo into the cache directory', async () => {
  await photoFiles.copyToCache('photos/a.jpg', 'work/a.jpg');

  expect(fileSystem.copyFile).toHaveBeenCalledWith(
    '/container-1/Documents/photos/a.jpg',
    '/Caches/work/a.jpg',
  );
});

test('moves a photo out of the cache directory', async () => {
  await photoFiles.moveFromCache('work/a.jpg', 'photos/b.jpg');

  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    '/Caches/work/a.jpg',
    '/container-1/Documents/photos/b.jpg',
  );
});

describe('after the documents path changes', () => {
  beforeEach(async () => {
    await photoFiles.writeResizedJpeg('file:///tmp/a.png', 'photos/a.jpg', 1600);
    fileSystem.DocumentDirectoryPath = '/container-2/Documents';
    fileSystem.exists.mockImplementation(async (path) => path.startsWith('/container-2/'));
  });

  test('a photo still shows', async () => {
    expect(await photoFiles.hasFile('photos/a.jpg')).toBe(true);
    expect(photoFiles.getUri('photos/a.jpg')).toBe('file:///container-2/Documents/photos/a.jpg');
  });

  test('a photo can still be deleted', async () => {
    await photoFiles.deleteFile('photos/a.jpg');

    expect(fileSystem.unlink).toHaveBeenCalledWith('/container-2/Documents/photos/a.jpg');
  });
});
