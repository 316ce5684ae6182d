import { mapSequentially } from './mapSequentially';

const doubleNumber = async (number) => number * 2;

test('resolves to the results in order', async () => {
  expect(await mapSequentially([1, 2, 3], doubleNumber)).toEqual([2, 4, 6]);
});

test('reports progress after each item', async () => {
  const onProgress = jest.fn();

  await mapSequentially([1, 2], doubleNumber, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('starts no item after one has failed', async () => {
  const mapItem = jest.fn().mockRejectedValue(new Error('Injected error'));

  await expect(mapSequentially([1, 2], mapItem)).rejects.toThrow('Injected error');

  expect(mapItem).toHaveBeenCalledTimes(1);
});

test('rejects before the next item once aborted', async () => {
  const controller = new AbortController();

  const promise = mapSequentially([1, 2], () => controller.abort(), { signal: controller.signal });

  await expect(promise).rejects.toThrow('aborted at index 1 of 2');
});
