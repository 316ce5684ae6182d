import Decimal from 'decimal.js';
import { formatInteger } from './formatText';
import { roundAmount } from './money';

export const MAX_AMOUNT = 1000000;

// A cent sign is left in the text, so that "50¢" is refused and not read as 50.00.
const CURRENCY_SIGN = '[$£¥฿\\u20A0-\\u20BF]';
const CURRENCY_NAME =
  'usd|cad|aud|nzd|mxn|eur|gbp|chf|jpy|sek|nok|dkk|kr\\.?|zł|kč|ft|rm|rs\\.?|s/';
// Letters may precede a leading sign ("US $5"), but not a trailing one ("1.5k€").
const CURRENCY_AFFIX = new RegExp(
  `^(?:(?:[a-z]{1,3} ?)?${CURRENCY_SIGN}|${CURRENCY_NAME})\\s*|\\s*(?:${CURRENCY_SIGN}|${CURRENCY_NAME})$`,
  'gi',
);
const NEGATIVE_NUMBER = /^\D*[-−–]\D*\d|^\D*\(.*\d.*\)$/;
// "1,234" and "1.250": the separator could mark decimals or thousands.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
};
const NEGATIVE_ERROR = { errorCode: 'negative', error: "Can't be negative. Enter 0 or more." };
const PERCENT_DECIMAL_PLACES = 3;

/** Returns `text` as a Decimal, or null if it is not a number written with `decimalSeparator`. */
function parseDecimal(text, decimalSeparator) {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, integerPart, fractionDigits = ''] = match;
  return new Decimal(`0${integerPart.replace(/\D/g, '')}.${fractionDigits}0`);
}

/**
 * Parses an amount as people type or paste it, with a currency sign and either separator.
 *
 * @param {string} text
 * @param {object} [options]
 * @param {'.' | ','} [options.decimalSeparator] Resolves "1,234", which is otherwise an error.
 * @param {number} [options.maxAmount]
 * @returns {{ value: string } | { error: string, errorCode: string }} `error` is user-facing.
 */
export function parseAmount(text, { decimalSeparator, maxAmount = MAX_AMOUNT } = {}) {
  const numberText = text.trim().replace(CURRENCY_AFFIX, '');
  if (NEGATIVE_NUMBER.test(numberText)) {
    return NEGATIVE_ERROR;
  }

  const isAmbiguous = AMBIGUOUS_NUMBER.test(numberText);
  if (isAmbiguous && !decimalSeparator) {
    const wholeAmount = numberText.replace(/\D/, '');
    const decimalAmount = roundAmount(numberText.replace(',', '.'));
    return {
      errorCode: 'ambiguous',
      error: `Did you mean ${wholeAmount} or ${decimalAmount}? Type it that way.`,
    };
  }

  const number = isAmbiguous
    ? parseDecimal(numberText, decimalSeparator)
    : (parseDecimal(numberText, '.') ?? parseDecimal(numberText, ','));
  if (number === null) {
    return { errorCode: 'invalid', error: "That isn't an amount. Use digits, like 12.50." };
  }

  const value = roundAmount(number);
  if (Number(value) > maxAmount) {
    return { errorCode: 'tooLarge', error: `Enter ${formatInteger(maxAmount)} or less.` };
  }
  return { value };
}

/**
 * Parses a percentage with an optional percent sign and either separator. A percentage has no
 * thousands, so "2,125" is 2.125.
 *
 * @returns {{ value: string } | { error: string, errorCode: string }} `value` is rounded half-up
 *   to three places and has no trailing zeros.
 */
export function parsePercent(text, maxPercent) {
  const numberText = text.trim().replace(/^%\s*|\s*%$/, '');
  if (NEGATIVE_NUMBER.test(numberText)) {
    return NEGATIVE_ERROR;
  }

  const number = parseDecimal(numberText.replace(',', '.'), '.');
  if (number === null) {
    return { errorCode: 'invalid', error: "That isn't a percent. Use digits, like 13.25." };
  }
  if (number.greaterThan(maxPercent)) {
    return { errorCode: 'tooLarge', error: `Enter ${maxPercent} or less.` };
  }
  return { value: number.toDecimalPlaces(PERCENT_DECIMAL_PLACES, Decimal.ROUND_HALF_UP).toFixed() };
}
