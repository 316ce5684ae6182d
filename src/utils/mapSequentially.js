/**
 * Maps `items` with the asynchronous `mapItem`, one call at a time. The screen stays responsive
 * between native calls, and no call is still running when the promise rejects.
 *
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress] Called after each item.
 * @param {AbortSignal} [options.signal] Rejects the promise before the next item once aborted.
 */
export async function mapSequentially(items, mapItem, { onProgress, signal } = {}) {
  const results = [];
  for (let index = 0; index < items.length; index++) {
    if (signal?.aborted) {
      throw new Error(`mapSequentially was aborted at index ${index} of ${items.length}`);
    }
    results.push(await mapItem(items[index], index));
    onProgress?.(results.length / items.length);
  }
  return results;
}
