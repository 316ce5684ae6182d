import { normalizeText } from '../../../utils/text';

/** Returns `text` without case, accents, spaces or punctuation. */
export function getKeyword(text) {
  return normalizeText(text.normalize('NFKC')).replace(/[^\p{L}\d]/gu, '');
}

/** Inverts `{ value: spellings }` into a Map from each spelling's keyword to its value. */
export function createKeywordMap(spellingsByValue) {
  return new Map(
    Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
      [value, ...spellings].map((spelling) => [getKeyword(spelling), value]),
    ),
  );
}
