import deburr from 'lodash/deburr';

const SKIPPED_IN_SEARCH = /[\u0300-\u036F.,'‘’ʼ`´]/g;
// Letters such as ø and ł, which have no decomposed form.
const EXTENDED_LATIN_LETTER = /[\u00C0-\u017F]/g;

/** Trims `text`, collapses whitespace, and drops zero-width spaces and invalid characters. */
export function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFFFD-\uFFFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` without case, accents or typographic apostrophes, for comparison. */
export function normalizeText(text) {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[‘’ʼ`´]/g, "'");
}

/** Returns `text` without case, accents or the punctuation that people skip: "cj" finds "C.J.". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(SKIPPED_IN_SEARCH, '')
    .replace(EXTENDED_LATIN_LETTER, deburr);
}

/** Applies normalizeSearchText to all `texts` in one call, which is several times faster. */
export function normalizeSearchTexts(texts) {
  // U+FFFF is a noncharacter, which cleanText removes from all input.
  return normalizeSearchText(texts.join('\uFFFF')).split('\uFFFF', texts.length);
}

/** Splits a search query into normalized terms. */
export function splitQuery(query) {
  return normalizeSearchText(cleanText(query)).split(' ').filter(Boolean);
}

/** Returns whether `text` has more than `maxLength` code points. */
export function isTooLong(text, maxLength) {
  // Counting code points is slow, and needed only when there are too many UTF-16 units.
  return text.length > maxLength && [...text].length > maxLength;
}
