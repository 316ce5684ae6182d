import { createSelector } from '@reduxjs/toolkit';
import { cleanText, normalizeText } from '../../utils/text';
import { getSearchKey } from '../cards/cardSearch';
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
  const entriesByKey = new Map();

  function addText(text, useCount) {
    const key = getSearchKey(text);
    const entry = entriesByKey.get(key);
    if (entry) {
      entry.useCount += useCount;
    } else {
      entriesByKey.set(key, { key, text, useCount });
    }
  }

  [...cards].reverse().forEach((card) => addText(card[fieldName], 1));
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
  if (text === '' || !(fieldName in BUILT_IN_TEXTS)) {
    return [];
  }
  const prefix = normalizeText(text);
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
