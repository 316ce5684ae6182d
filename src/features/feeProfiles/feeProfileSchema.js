import { object } from 'yup';
import { createAmountSchema, createParsedSchema, createTextSchema } from '../../utils/fieldSchemas';
import { ZERO_AMOUNT } from '../../utils/money';
import { parsePercent } from '../../utils/parseAmount';
import { normalizeText } from '../../utils/text';

const MAX_NAME_LENGTH = 40;
export const MAX_PERCENT = 50;
export const MAX_FIXED_AMOUNT = 100;

export function parseFeePercent(text) {
  return text === '' ? { error: 'Enter the percent. 0 is OK.' } : parsePercent(text, MAX_PERCENT);
}

/** Creates the schema of a fee profile whose name must differ from those of `otherProfiles`. */
export function createFeeProfileSchema(otherProfiles) {
  function validateUniqueName(name, { createError }) {
    const normalizedName = normalizeText(name ?? '');
    const duplicate = otherProfiles.find(
      (profile) => normalizeText(profile.name) === normalizedName,
    );
    if (!duplicate) {
      return true;
    }
    return createError({
      message: duplicate.archived
        ? 'An archived platform has this name. Restore it or use another name.'
        : 'Another platform has this name.',
    });
  }

  return object({
    name: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredMessage: "Enter the platform's name.",
    }).test('unique', validateUniqueName),
    percent: createParsedSchema(parseFeePercent),
    fixed: createAmountSchema({ blankValue: ZERO_AMOUNT, maxAmount: MAX_FIXED_AMOUNT }),
  });
}
