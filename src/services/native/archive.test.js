import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { archive } from './archive';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/Caches' }));
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  listContents: jest.fn(async () => [{ path: 'a.json', size: 2 }]),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const createOptions = (controller = new AbortController()) => ({
  onProgress: jest.fn(),
  signal: controller.signal,
});

test('zips the contents of a cache directory', async () => {
  await archive.createZip('work/contents', 'work/a.zip', createOptions());

  expect(zip).toHaveBeenCalledWith(['/Caches/work/contents'], '/Caches/work/a.zip', 1);
});

test('lists the entries of a zip file', async () => {
  expect(await archive.listEntries('work/a.zip')).toEqual([{ path: 'a.json', size: 2 }]);
  expect(listContents).toHaveBeenCalledWith('/Caches/work/a.zip');
});

test('extracts into a cache directory', async () => {
  await archive.extractZip('work/a.zip', 'work/contents', createOptions());

  expect(unzip).toHaveBeenCalledWith('/Caches/work/a.zip', '/Caches/work/contents');
});

test('forwards progress events', async () => {
  const options = createOptions();
  unzip.mockImplementationOnce(async () => subscribe.mock.lastCall[0]({ progress: 0.4 }));

  await archive.extractZip('a.zip', 'contents', options);

  expect(options.onProgress).toHaveBeenCalledWith(0.4);
});

test('cancels the native operation when aborted', async () => {
  const controller = new AbortController();
  unzip.mockImplementationOnce(async () => controller.abort());

  await archive.extractZip('a.zip', 'contents', createOptions(controller));

  expect(cancel).toHaveBeenCalledTimes(1);
});

test('removes its listeners after a failure', async () => {
  const controller = new AbortController();
  unzip.mockRejectedValueOnce(new Error('Injected unzip error'));

  await expect(
    archive.extractZip('a.zip', 'contents', createOptions(controller)),
  ).rejects.toThrow();
  controller.abort();

  expect(subscribe.mock.results[0].value.remove).toHaveBeenCalled();
  expect(cancel).not.toHaveBeenCalled();
});
