// Each parser returns { value } or { error }. `error` completes a sentence about the cell.
import { formatInteger } from '../../../utils/formatText';
import { convertToAmount } from '../../../utils/money';
import { MAX_AMOUNT, parseAmount } from '../../../utils/parseAmount';
import { MAX_CARD_COUNT } from '../refusals';

const AMOUNT_ERRORS = {
  invalid: 'is not an amount',
  negative: 'is negative',
  tooLarge: `is over ${formatInteger(MAX_AMOUNT)}`,
};

// The Accounting format of spreadsheets writes 0 as "$ -".
const ACCOUNTING_ZERO = /^([$€£] ?-|- ?[$€£])$/;

export function parseAmountCell(text, decimalSeparator) {
  const amountText = ACCOUNTING_ZERO.test(text) ? '0' : text;
  const { value, errorCode } = parseAmount(amountText, { decimalSeparator });
  return errorCode ? { error: AMOUNT_ERRORS[errorCode] } : { value };
}

/** Returns the integer in `text`, or null. In "1,850" and "1.850" the separator marks thousands. */
function parseInteger(text, maxInteger) {
  const decimalSeparator = text.includes(',') ? '.' : ',';
  const number = Number(parseAmount(text, { decimalSeparator, maxAmount: maxInteger }).value);
  return Number.isInteger(number) ? number : null;
}

export function parseCentsCell(text) {
  const cents = parseInteger(text, MAX_AMOUNT * 100);
  return cents === null
    ? { error: 'is not an amount in cents' }
    : { value: convertToAmount(cents) };
}

export function parseQuantityCell(text) {
  // "1.000" is 1 in some exports and 1000 in others, so it is not accepted.
  const quantity = Number(/^(\d+)(?:[.,]00?)?$/.exec(text)?.[1]);
  return quantity >= 1 && quantity <= MAX_CARD_COUNT
    ? { value: quantity }
    : { error: `is not a whole number from 1 to ${MAX_CARD_COUNT}` };
}
