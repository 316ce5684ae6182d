// A UTF-16 unit takes at most 3 bytes in UTF-8, so a chunk is always under 512 KB.
const CHUNK_LENGTH = 160000;
const CHUNK_SEPARATOR = '#';

const getChunkKey = (key, index) => (index === 0 ? key : key + CHUNK_SEPARATOR + index);

/** The last chunk of a value is the only one that is shorter than CHUNK_LENGTH. */
const hasNextChunk = (chunk) => chunk !== null && chunk.length >= CHUNK_LENGTH;

function splitValue(value) {
  if (value.length < CHUNK_LENGTH) {
    return [value];
  }
  // Half of a surrogate pair has no UTF-8 encoding, so the pair stays in one chunk.
  const endsInsidePair = value.codePointAt(CHUNK_LENGTH - 1) > 0xffff;
  const endIndex = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, endIndex), ...splitValue(value.slice(endIndex))];
}

/**
 * Wraps `asyncStorage` so that a long value continues under the keys `<key>#1`, `<key>#2` and so on.
 * Android writes a value over 2 MB without an error, but cannot read it back.
 */
export function createChunkedStorage(asyncStorage) {
  // For each key, the largest number of chunks that may hold text.
  const chunkCounts = new Map();

  function recordChunkCount(key, chunkCount) {
    chunkCounts.set(key, Math.max(chunkCount, chunkCounts.get(key) ?? 0));
  }

  async function getItem(key) {
    const chunks = [await asyncStorage.getItem(key)];
    while (hasNextChunk(chunks.at(-1))) {
      chunks.push(await asyncStorage.getItem(getChunkKey(key, chunks.length)));
    }
    recordChunkCount(key, chunks.length);
    return chunks[0] === null ? null : chunks.join('');
  }

  /** Writes `entries` in one call, which also empties the known chunks that they no longer use. */
  function setMany(entries) {
    const chunkEntries = {};
    for (const [key, value] of Object.entries(entries)) {
      const chunks = splitValue(value);
      recordChunkCount(key, chunks.length);
      for (let index = 0; index < chunkCounts.get(key); index++) {
        chunkEntries[getChunkKey(key, index)] = chunks[index] ?? '';
      }
    }
    return asyncStorage.setMany(chunkEntries);
  }

  /** Makes every stored chunk known without reading it, and resolves to the keys of the values. */
  async function scanKeys() {
    for (const chunkKey of await asyncStorage.getAllKeys()) {
      const [key, index = 0] = chunkKey.split(CHUNK_SEPARATOR);
      recordChunkCount(key, Number(index) + 1);
    }
    return [...chunkCounts.keys()];
  }

  return { getItem, setMany, scanKeys };
}
