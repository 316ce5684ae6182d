import { Buffer } from 'node:buffer';
import { createFakeStorage } from '../../test/fakeStorage';
import { createChunkedStorage } from './chunkedStorage';

const LONG_VALUE = 'a'.repeat(400000);

async function storeValue(value) {
  const asyncStorage = createFakeStorage();
  await createChunkedStorage(asyncStorage).setMany({ page: value });
  return asyncStorage;
}

test('reads a missing key as null', async () => {
  expect(await createChunkedStorage(createFakeStorage()).getItem('page')).toBeNull();
});

test.each([0, 159999, 160000, 160001, 320000, 3000000])(
  'reads back a value of length %i',
  async (length) => {
    const value = ''.padEnd(length, 'abcdefg');

    const asyncStorage = await storeValue(value);

    expect(await createChunkedStorage(asyncStorage).getItem('page')).toBe(value);
  },
);

test('keeps each chunk of three-byte characters under 512 KB', async () => {
  const { values } = await storeValue('翔'.repeat(400000));

  expect([...values.values()].map((chunk) => Buffer.byteLength(chunk))).toEqual([
    480000, 480000, 240000,
  ]);
});

test('keeps a surrogate pair in one chunk', async () => {
  const { values } = await storeValue(`${'a'.repeat(159999)}🏀b`);

  expect(values.get('page#1')).toBe('b');
});

test('writes all chunks in one transaction', async () => {
  const asyncStorage = await storeValue(LONG_VALUE);

  expect(asyncStorage.setMany).toHaveBeenCalledTimes(1);
});

test.each([
  ['read', (storage) => storage.getItem('page')],
  ['written', (storage) => storage.setMany({ page: LONG_VALUE })],
  ['scanned', (storage) => storage.scanKeys()],
])('empties the unused chunks of a long value that was %s', async (description, accessValue) => {
  const asyncStorage = await storeValue(LONG_VALUE);
  const storage = createChunkedStorage(asyncStorage);
  await accessValue(storage);

  await storage.setMany({ page: '[]' });

  expect(Object.fromEntries(asyncStorage.values)).toEqual({
    page: '[]',
    'page#1': '',
    'page#2': '',
  });
});
