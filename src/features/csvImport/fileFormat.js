import { mapInBatches } from '../../utils/mapInBatches';
import { parseAmount } from '../../utils/parseAmount';
import { DateOrder, parseDateCandidates } from './cells/dateCell';
import { AMOUNT_FIELDS, DATE_FIELDS } from './importFields';

/**
 * @typedef {object} FileFormat
 * @property {'.' | ','} [decimalSeparator]
 * @property {string} [dateOrder] A DateOrder value.
 * @property {string[]} centsFields The amount fields whose column is in cents.
 *
 * @typedef {object} Ambiguity A format option on which the value of some cell depends.
 * @property {string} example The text of the first such cell.
 * @property {string} [value] The option's value, if all other cells that imply one agree.
 * @property {string} [evidence] The text of the first cell that implies `value`.
 */

// A separator before anything but three digits, or after another kind of separator, is decimal.
const DECIMAL_SEPARATOR_PATTERNS = {
  '.': /\.(\d\d?|\d{4,})\D*$|,\d{3}\.\d/,
  ',': /,(\d\d?|\d{4,})\D*$|\.\d{3},\d/,
};

function classifyAmount(text) {
  const { errorCode } = parseAmount(text);
  const isImplied = (separator) => DECIMAL_SEPARATOR_PATTERNS[separator].test(text);
  return errorCode
    ? { text, isAmbiguous: errorCode === 'ambiguous' }
    : { text, impliedValue: ['.', ','].find(isImplied) };
}

function classifyDate(text) {
  const candidates = parseDateCandidates(text);
  if (candidates === null) {
    return { text };
  }
  const { monthFirst, dayFirst } = candidates;
  return monthFirst && dayFirst
    ? { text, isAmbiguous: monthFirst !== dayFirst }
    : { text, impliedValue: monthFirst ? DateOrder.MonthFirst : DateOrder.DayFirst };
}

async function listDistinctTexts(cellsOfRows, fields, signal) {
  const texts = new Set();
  const addColumnTexts = (field) => cellsOfRows.forEach((cells) => texts.add(cells[field]));
  await mapInBatches(fields, addColumnTexts, { signal });
  return [...texts];
}

async function findAmbiguity(texts, classifyText, signal) {
  const results = await mapInBatches(texts, classifyText, { signal });
  const example = results.find((result) => result.isAmbiguous)?.text;
  if (example === undefined) {
    return null;
  }
  const [first, ...others] = results.filter((result) => result.impliedValue);
  const isResolved = first && others.every((other) => other.impliedValue === first.impliedValue);
  return isResolved ? { example, value: first.impliedValue, evidence: first.text } : { example };
}

/** @returns {Promise<{ decimalSeparator: Ambiguity | null, dateOrder: Ambiguity | null }>} */
export async function findAmbiguities(cellsOfRows, centsFields, signal) {
  const decimalFields = AMOUNT_FIELDS.filter((field) => !centsFields.includes(field));
  const amountTexts = await listDistinctTexts(cellsOfRows, decimalFields, signal);
  const dateTexts = await listDistinctTexts(cellsOfRows, DATE_FIELDS, signal);
  return {
    decimalSeparator: await findAmbiguity(amountTexts, classifyAmount, signal),
    dateOrder: await findAmbiguity(dateTexts, classifyDate, signal),
  };
}
