import { mapInBatches } from './mapInBatches';

function doubleSlowly(number) {
  jest.setSystemTime(Date.now() + 25);
  return number * 2;
}

test('maps every item in order', async () => {
  const promise = mapInBatches([1, 2, 3, 4], doubleSlowly);
  await jest.runAllTimersAsync();

  expect(await promise).toEqual([2, 4, 6, 8]);
});

test('reports progress when it yields', async () => {
  const onProgress = jest.fn();

  mapInBatches([1, 2, 3, 4], doubleSlowly, { onProgress });
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('rejects at the next yield after an abort', async () => {
  const controller = new AbortController();

  const promise = mapInBatches([1, 2, 3, 4], doubleSlowly, { signal: controller.signal });
  controller.abort();
  jest.runAllTimers();

  await expect(promise).rejects.toThrow('aborted at index 2 of 4');
});
