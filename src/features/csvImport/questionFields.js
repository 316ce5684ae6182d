import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import SelectField from '../../components/fields/SelectField';
import { formatDate } from '../../utils/dates';
import { formatCount, formatInteger } from '../../utils/formatText';
import { formatAmount } from '../../utils/money';
import { CONDITION_OPTIONS, SPORT_OPTIONS } from '../cards/cardOptions';
import { DateOrder, parseDateCandidates } from './cells/dateCell';
import { parseAmountCell } from './cells/numberCells';
import { IMPORT_FIELDS } from './importFields';

const LISTED_ROW_COUNT = 3;
const DATE_PROPS = { component: DateField, placeholder: 'Choose' };

/** Formats "row 5", "rows 5, 8" or "rows 2, 3, 4 and 797 more". */
function formatRowNumbers(entries) {
  const rowNumbers = entries.slice(0, LISTED_ROW_COUNT).map((entry) => entry.rowNumber);
  const remainingCount = entries.length - rowNumbers.length;
  const suffix = remainingCount > 0 ? ` and ${formatInteger(remainingCount)} more` : '';
  return `${entries.length === 1 ? 'row' : 'rows'} ${rowNumbers.join(', ')}${suffix}`;
}

function getDateOrderField(example) {
  const { monthFirst, dayFirst } = parseDateCandidates(example);
  return {
    component: SelectField,
    label: 'Date order',
    hint: `"${example}" can be read two ways.`,
    options: [
      { value: DateOrder.MonthFirst, label: `Month first: ${formatDate(monthFirst)}` },
      { value: DateOrder.DayFirst, label: `Day first: ${formatDate(dayFirst)}` },
    ],
  };
}

function getDecimalSeparatorField(example, currencySymbol) {
  return {
    component: SelectField,
    label: `How much is "${example}"?`,
    hint: 'Every amount like it is read the same way.',
    options: ['.', ','].map((separator) => ({
      value: separator,
      label: formatAmount(parseAmountCell(example, separator).value, currencySymbol),
    })),
  };
}

function getMissingValueField({ name, entries }, currencySymbol) {
  const propsByName = {
    sport: { component: SelectField, options: SPORT_OPTIONS },
    condition: { component: SelectField, options: CONDITION_OPTIONS },
    purchasePrice: { component: AmountField, currencySymbol, placeholder: '0 is OK' },
    purchaseDate: DATE_PROPS,
    saleDate: DATE_PROPS,
  };
  const reason = name === 'condition' ? 'Missing or just "Raw"' : 'Missing';
  return {
    ...propsByName[name],
    label: `${IMPORT_FIELDS[name].label} for ${formatCount(entries.length, 'row')}`,
    hint: `${reason} in ${formatRowNumbers(entries)}.`,
  };
}

/** Returns the `component`, `hint` and props of the field that asks `question`. */
export function getQuestionField(question, currencySymbol) {
  switch (question.name) {
    case 'dateOrder':
      return getDateOrderField(question.example);
    case 'decimalSeparator':
      return getDecimalSeparatorField(question.example, currencySymbol);
    default:
      return getMissingValueField(question, currencySymbol);
  }
}
