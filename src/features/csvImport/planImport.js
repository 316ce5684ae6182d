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
 * @typedef {object} ImportPlan
 * @property {import('./convertRow').Entry[]} entries The rows to import.
 * @property {number} cardCount
 * @property {number} existingCount
 * @property {boolean} hasTooManyCards
 * @property {string | null} totalCost Null while it depends on an open question.
 * @property {import('./listQuestions').Question[]} questions
 * @property {import('./listQuestions').Question[]} openQuestions
 * @property {string[]} notes
 * @property {import('./convertRow').ExcludedRow[]} failedRows
 * @property {import('./convertRow').ExcludedRow[]} skippedRows
 */

const COST_QUESTION_NAMES = ['decimalSeparator', 'purchasePrice'];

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
  const { newEntries, existingCount, failedRows, skippedRows, questions } = conversion;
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
