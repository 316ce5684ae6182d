const BATCH_DURATION_MS = 40;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Maps `items` like Array.prototype.map, and yields to the event loop every BATCH_DURATION_MS so
 * that the screen stays responsive.
 *
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress] Called before each yield.
 * @param {AbortSignal} [options.signal] Rejects the promise at the next yield once aborted.
 */
export async function mapInBatches(items, mapItem, { onProgress, signal } = {}) {
  const results = [];
  let deadline = Date.now() + BATCH_DURATION_MS;
  for (let index = 0; index < items.length; index++) {
    if (Date.now() > deadline) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error(`mapInBatches was aborted at index ${index} of ${items.length}`);
      }
      deadline = Date.now() + BATCH_DURATION_MS;
    }
    results.push(mapItem(items[index], index));
  }
  return results;
}
