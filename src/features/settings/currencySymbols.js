import { object } from 'yup';
import { createTextSchema } from '../../utils/fieldSchemas';

export const COMMON_CURRENCIES = [
  { symbol: '$', name: 'Dollar' },
  { symbol: '€', name: 'Euro' },
  { symbol: '£', name: 'Pound' },
  { symbol: '¥', name: 'Yen' },
  { symbol: 'C$', name: 'Canada' },
  { symbol: 'A$', name: 'Australia' },
  { symbol: 'CHF', name: 'Franc' },
  { symbol: 'kr', name: 'Krona' },
];

export const MAX_SYMBOL_LENGTH = 4;

// Currency signs and letters. A period or a slash is valid only after a letter: "Rs.", "S/".
const SYMBOL_PATTERN = /^(?:[\p{Sc} ]|\p{L}\p{M}*[./]?)*$/u;

/** A blank `customSymbol` is valid, and means that a common symbol is selected. */
export const currencySchema = object({
  customSymbol: createTextSchema({ maxLength: MAX_SYMBOL_LENGTH }).test(
    'characters',
    'Use letters or a currency sign. Digits and other signs read as part of the amount.',
    (symbol) => SYMBOL_PATTERN.test(symbol ?? ''),
  ),
});
