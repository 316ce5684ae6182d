import { createSelector } from '@reduxjs/toolkit';
import { cleanText, normalizeSearchText, normalizeSearchTexts } from '../../utils/text';
import { selectCards } from '../cards/cardSelectors';

const MAX_SUGGESTION_COUNT = 3;

const COMMON_BRANDS = [
  'Topps',
  'Panini',
  'Upper Deck',
  'Bowman',
  'Donruss',
  'Fleer',
  'Topps Chrome',
  'Topps Heritage',
  'Topps Finest',
  'Panini Prizm',
  'Panini Select',
  'Panini Mosaic',
  'Bowman Chrome',
  'Donruss Optic',
  'O-Pee-Chee',
  'Score',
  'Leaf',
  'SkyBox',
  'Hoops',
  'Stadium Club',
];

const BUILT_IN_TEXTS = { playerName: [], brand: COMMON_BRANDS, cardType: [] };

/** Returns one { key, text, useCount } per distinct value of `fieldName`, in its newest spelling. */
function countFieldValues(cards, fieldName) {
  // Counting exact texts first means that each spelling is normalized once.
  const useCountsByText = new Map();
  const newestFirstTexts = cards.map((card) => card[fieldName]).reverse();
  newestFirstTexts.forEach((text) =>
    useCountsByText.set(text, (useCountsByText.get(text) ?? 0) + 1),
  );
  const texts = [...new Set([...useCountsByText.keys(), ...BUILT_IN_TEXTS[fieldName]])];

  const entriesByKey = new Map();
  normalizeSearchTexts(texts).forEach((key, index) => {
    const entry = entriesByKey.get(key) ?? { key, text: texts[index], useCount: 0 };
    entry.useCount += useCountsByText.get(texts[index]) ?? 0;
    entriesByKey.set(key, entry);
  });
  return [...entriesByKey.values()];
}

const selectFieldValueCounts = createSelector(
  [selectCards, (state, fieldName) => fieldName],
  countFieldValues,
);

/** Selects the most used values of `fieldName` that have a word starting with `typedText`. */
export function selectSuggestions(state, fieldName, typedText) {
  const text = cleanText(typedText);
  const prefix = normalizeSearchText(text);
  if (prefix === '' || !(fieldName in BUILT_IN_TEXTS)) {
    return [];
  }
  const wordPrefix = ` ${prefix}`;
  return selectFieldValueCounts(state, fieldName)
    .filter(
      (entry) =>
        (entry.key.startsWith(prefix) || entry.key.includes(wordPrefix)) && entry.text !== text,
    )
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => entry.text);
}
