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

/** Inserts thousands separators into a non-negative integer or a string of digits. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 1 as "1 card" and 1200 as "1,200 cards". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the truthy elements of `parts` with a middle dot. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy elements of `parts` into a label for screen readers. */
export function joinLabelParts(parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns the upper-case first letters of the first two words of `name`. */
export function getInitials(name) {
  const firstLetters = name.split(' ').flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
