import { buildCards } from '../../../test/builders';
import { formatCardsCsv } from './cardsCsv';
import { createCsvFile } from './csvFile';

const readChunks = (cards, onProgress = jest.fn()) => [
  ...createCsvFile(cards, onProgress).textChunks,
];

test.each([0, 1, 200, 201, 400, 450])('the chunks of %i cards form the whole file', (cardCount) => {
  const cards = buildCards(cardCount);

  expect(readChunks(cards).join('')).toBe(formatCardsCsv(cards));
});

test('reports the fraction of cards for each chunk after the first', () => {
  const onProgress = jest.fn();

  readChunks(buildCards(800), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [0.75], [1]]);
});
