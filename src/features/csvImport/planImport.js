import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { formatDate } from '../../utils/dates';
import { convertToAmount, convertToCents } from '../../utils/money';
import { listImportNotes } from './importNotes';
import { MAX_CARD_COUNT } from './refusals';

/**
 * @typedef {object} Answers The user's valid choices, by question name: decimalSeparator,
 *   dateOrder, and the sport, condition, purchasePrice, purchaseDate and saleDate of rows without one.
 *
 * @typedef {object} Question
 * @property {string} name A key of Answers.
 * @property {string} [example] The text of an ambiguous cell.
 * @property {import('./convertRow').Entry[]} [entries] The entries that lack the value.
 *
 * @typedef {object} ImportPlan
 * @property {import('./convertRow').Entry[]} entries The rows to import.
 * @property {number} cardCount
 * @property {number} existingCount
 * @property {boolean} hasTooManyCards
 * @property {string | null} totalCost Null while it depends on an open question.
 * @property {Question[]} questions
 * @property {Question[]} openQuestions
 * @property {string[]} notes
 * @property {import('./convertRow').ExcludedRow[]} failedRows
 * @property {import('./convertRow').ExcludedRow[]} skippedRows
 */

const MISSING_VALUE_PREDICATES = {
  sport: ({ fields }) => fields.sport === null,
  condition: ({ fields }) => fields.condition === null,
  purchasePrice: ({ fields }) => fields.purchasePrice === null,
  purchaseDate: ({ fields }) => fields.purchaseDate === null,
  saleDate: ({ terms }) => terms?.saleDate === null,
};

const COST_QUESTION_NAMES = ['decimalSeparator', 'purchasePrice'];

function listQuestions({ ambiguities, newEntries, failedRows }) {
  if (newEntries.length === 0 && failedRows.length === 0) {
    return [];
  }
  const formatQuestions = Object.entries(ambiguities)
    .filter(([, ambiguity]) => ambiguity !== null && ambiguity.value === undefined)
    .map(([name, { example }]) => ({ name, example }));
  const valueQuestions = Object.entries(MISSING_VALUE_PREDICATES)
    .map(([name, isMissing]) => ({ name, entries: newEntries.filter(isMissing) }))
    .filter(({ entries }) => entries.length > 0);
  return [...formatQuestions, ...valueQuestions];
}

/** False while either date is an open question, because a comparison with undefined is false. */
function isSoldBeforePurchase({ fields, terms }, answers) {
  return (
    terms !== null &&
    (terms.saleDate ?? answers.saleDate) < (fields.purchaseDate ?? answers.purchaseDate)
  );
}

function describeDateConflicts(entries, answers) {
  const formatRowDate = memoize(formatDate);
  const describeDate = (rowDate, answer) =>
    rowDate ? formatRowDate(rowDate) : `${formatRowDate(answer)} (the date you picked)`;

  return entries.map(({ rowNumber, fields, terms }) => {
    const saleText = describeDate(terms.saleDate, answers.saleDate);
    const purchaseText = describeDate(fields.purchaseDate, answers.purchaseDate);
    const cause = `Sold ${saleText}, before it was bought ${purchaseText}`;
    return { rowNumber, name: fields.playerName, cause };
  });
}

function calculateTotalCost(entries, answers) {
  const getCostCents = ({ fields, quantity }) =>
    convertToCents(fields.purchasePrice ?? answers.purchasePrice) * quantity;
  return convertToAmount(sumBy(entries, getCostCents));
}

/**
 * @param {import('./convertTable').Conversion} conversion
 * @param {Answers} answers
 * @returns {ImportPlan}
 */
export function planImport(conversion, answers) {
  const { newEntries, existingCount, failedRows, skippedRows } = conversion;
  const questions = listQuestions(conversion);
  const openQuestions = questions.filter(({ name }) => answers[name] === undefined);
  const isOpen = (name) => openQuestions.some((question) => question.name === name);

  const isDateOrderKnown = !isOpen('dateOrder');
  const [conflictingEntries, entries] = partition(
    newEntries,
    (entry) => isDateOrderKnown && isSoldBeforePurchase(entry, answers),
  );
  const dateConflicts = describeDateConflicts(conflictingEntries, answers);
  const cardCount = sumBy(entries, 'quantity');

  return {
    entries,
    cardCount,
    existingCount,
    hasTooManyCards: cardCount > MAX_CARD_COUNT,
    totalCost: COST_QUESTION_NAMES.some(isOpen) ? null : calculateTotalCost(entries, answers),
    questions,
    openQuestions,
    notes: listImportNotes(entries, conversion),
    failedRows: sortBy(failedRows.concat(dateConflicts), 'rowNumber'),
    skippedRows,
  };
}
