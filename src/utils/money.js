import Decimal from 'decimal.js';
import { formatInteger } from './formatText';

export const ZERO_AMOUNT = '0.00';
export const NO_VALUE = '—';

const MINUS_SIGN = '−';

/** Returns `value` as an amount: a decimal string rounded half-up to two places. */
export function roundAmount(value) {
  // Rounding before toFixed turns a negative zero into "0.00".
  return new Decimal(value).toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toFixed(2);
}

/** Converts an amount to integer cents. Exact, because an amount has at most two decimals. */
export function convertToCents(amount) {
  return Math.round(Number(amount) * 100);
}

export function convertToAmount(cents) {
  return (cents / 100).toFixed(2);
}

/** Returns `profit` ÷ `cost` × 100 with at most one decimal, or null when `cost` is 0. */
export function calculateRoi(profit, cost) {
  if (Number(cost) === 0) {
    return null;
  }
  return new Decimal(profit)
    .times(100)
    .div(cost)
    .toDecimalPlaces(1, Decimal.ROUND_HALF_UP)
    .toFixed();
}

function formatDecimal(value, prefix) {
  const [integerDigits, fractionDigits] = value.replace('-', '').split('.');
  const sign = value.startsWith('-') ? MINUS_SIGN : '';
  return (
    sign + prefix + formatInteger(integerDigits) + (fractionDigits ? `.${fractionDigits}` : '')
  );
}

/** Formats "-1659.84" as "−$1,659.84". A symbol that ends in a letter gets a no-break space. */
export function formatAmount(amount, currencySymbol) {
  return formatDecimal(amount, currencySymbol.replace(/\p{L}\.?$/u, '$&\u00A0'));
}

/** Formats like formatAmount, with a plus sign on a gain and a dash for null. */
export function formatProfit(amount, currencySymbol) {
  if (amount === null) {
    return NO_VALUE;
  }
  return (Number(amount) > 0 ? '+' : '') + formatAmount(amount, currencySymbol);
}

export function formatPercent(percent) {
  return percent === null ? NO_VALUE : `${formatDecimal(percent, '')}%`;
}
