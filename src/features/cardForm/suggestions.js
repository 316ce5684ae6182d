import { createSelector } from '@reduxjs/toolkit';
import { cleanText, normalizeSearchText } from '../../utils/text';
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
  for (const { [fieldName]: text } of [...cards].reverse()) {
    useCountsByText.set(text, (useCountsByText.get(text) ?? 0) + 1);
  }

  const entriesByKey = new Map();
  function addText(text, useCount) {
    const key = normalizeSearchText(text);
    const entry = entriesByKey.get(key);
    if (entry) {
      entry.useCount += useCount;
    } else {
      entriesByKey.set(key, { key, text, useCount });
    }
  }
  useCountsByText.forEach((useCount, text) => addText(text, useCount));
  BUILT_IN_TEXTS[fieldName].forEach((text) => addText(text, 0));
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
