import { mixed } from 'yup';
import { getToday } from './dates';
import { parseAmount } from './parseAmount';
import { cleanText, isTooLong } from './text';

/**
 * Creates a yup schema that casts and validates typed text with one parser.
 *
 * @param {(text: string) => { value: * } | { error: string }} parseText Receives cleaned text.
 *   Null and undefined arrive as ''.
 */
export function createParsedSchema(parseText) {
  const parseInput = (input) => parseText(cleanText(input ?? ''));
  return mixed()
    .nullable()
    .default(() => parseInput('').value ?? null)
    .transform((input) => parseInput(input).value ?? null)
    .test('parse', (value, { originalValue, createError }) => {
      const { error } = parseInput(originalValue);
      // yup would interpolate "${...}" in a string message.
      return error ? createError({ message: () => error }) : true;
    });
}

/** Text of at most `maxLength` characters. Blank is valid unless `requiredMessage` is set. */
export function createTextSchema({ maxLength, requiredMessage }) {
  return createParsedSchema((text) => {
    if (text === '' && requiredMessage) {
      return { error: requiredMessage };
    }
    if (isTooLong(text, maxLength)) {
      return { error: `Use ${maxLength} characters or fewer.` };
    }
    return { value: text };
  });
}

/**
 * An amount. Blank becomes `blankValue` unless `requiredMessage` is set. `getLimitError(amount)`
 * returns the message for an amount that breaks a further rule.
 */
export function createAmountSchema({
  requiredMessage,
  blankValue = null,
  maxAmount,
  getLimitError,
}) {
  return createParsedSchema((text) => {
    if (text === '') {
      return requiredMessage ? { error: requiredMessage } : { value: blankValue };
    }
    const result = parseAmount(text, { maxAmount });
    const error = result.error ?? getLimitError?.(result.value);
    return error ? { error } : result;
  });
}

/**
 * A date that is not in the future. Blank becomes the day of validation, so a form left open
 * overnight saves the new day. `getLimitError(date)` returns the message for a date that breaks a
 * further rule. `storedDate` is always valid, even if a time zone change has put it in the future.
 */
export function createDateSchema({ storedDate, getLimitError } = {}) {
  return createParsedSchema((text) => {
    const today = getToday();
    const date = text || today;
    if (date === storedDate) {
      return { value: date };
    }
    const error = date > today ? "Pick a date that isn't in the future." : getLimitError?.(date);
    return error ? { error } : { value: date };
  });
}
