import { mapInBatches } from '../../utils/mapInBatches';

/**
 * @typedef {object} Question
 * @property {string} name A key of Answers.
 * @property {string} [example] The text of an ambiguous cell.
 * @property {import('./convertRow').Entry[]} [entries] The entries that lack the value.
 */

const MISSING_VALUE_PREDICATES = {
  sport: ({ fields }) => fields.sport === null,
  condition: ({ fields }) => fields.condition === null,
  purchasePrice: ({ fields }) => fields.purchasePrice === null,
  purchaseDate: ({ fields }) => fields.purchaseDate === null,
  saleDate: ({ terms }) => terms?.saleDate === null,
};

/** @returns {Promise<Question[]>} */
export async function listQuestions({ ambiguities, newEntries, failedRows }, signal) {
  if (newEntries.length === 0 && failedRows.length === 0) {
    return [];
  }
  const formatQuestions = Object.entries(ambiguities)
    .filter(([, ambiguity]) => ambiguity !== null && ambiguity.value === undefined)
    .map(([name, { example }]) => ({ name, example }));
  const valueQuestions = await mapInBatches(
    Object.entries(MISSING_VALUE_PREDICATES),
    ([name, isMissing]) => ({ name, entries: newEntries.filter(isMissing) }),
    { signal },
  );
  return [...formatQuestions, ...valueQuestions.filter(({ entries }) => entries.length > 0)];
}
