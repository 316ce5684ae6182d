import { getToday } from '../../utils/dates';
import { formatCardsCsv } from './cardsCsv';

const CARDS_PER_CHUNK = 200;

function* generateTextChunks(cards, onProgress) {
  yield formatCardsCsv(cards.slice(0, CARDS_PER_CHUNK));
  for (let index = CARDS_PER_CHUNK; index < cards.length; index += CARDS_PER_CHUNK) {
    const chunkCards = cards.slice(index, index + CARDS_PER_CHUNK);
    onProgress((index + chunkCards.length) / cards.length);
    yield formatCardsCsv(chunkCards, { hasHeader: false });
  }
}

/**
 * Returns the export of `cards` as the argument of fileSharing.shareTextFile. Each chunk is
 * formatted when it is read, so the work is spread between the writes.
 *
 * @param {(fraction: number) => void} onProgress Called for each chunk after the first.
 */
export function createCsvFile(cards, onProgress) {
  return {
    fileName: `cards-${getToday()}.csv`,
    mimeType: 'text/csv',
    textChunks: generateTextChunks(cards, onProgress),
  };
}
