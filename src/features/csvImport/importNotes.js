import { formatCount } from '../../utils/formatText';
import { DateOrder } from './cells/dateCell';
import { parseAmountCell } from './cells/numberCells';
import { FeeSource } from './convertSale';

const EXISTING_CARDS_NOTE =
  'Cards already here stay as they are, even if their rows now have a sale.';

const ROW_NOTES = [
  {
    appliesTo: (entry) => entry.feeSource === FeeSource.Profile,
    describe: (rows) => `${rows} sold with no fee: the platform's fee profile is used.`,
  },
  {
    appliesTo: (entry) => entry.feeSource === FeeSource.None,
    describe: (rows) => `${rows} sold with no fee and no matching fee profile: the fee is 0.`,
  },
  {
    appliesTo: (entry) => entry.quantity > 1,
    describe: (rows) => `${rows} with a quantity over 1: amounts are read as per card.`,
  },
  {
    appliesTo: (entry) => entry.fields.sportOther !== '',
    describe: (rows, { fields }) =>
      `${rows} with another sport, such as "${fields.sportOther}": filed under Other.`,
  },
  {
    appliesTo: (entry) => entry.isShortened,
    describe: (rows) => `${rows} with text too long for its field: shortened to fit.`,
  },
];

function listFormatNotes({ dateOrder, decimalSeparator }) {
  const notes = [];
  if (dateOrder?.value) {
    const firstPart = dateOrder.value === DateOrder.DayFirst ? 'day' : 'month';
    notes.push(`Dates are read ${firstPart} first, to match "${dateOrder.evidence}".`);
  }
  if (decimalSeparator?.value) {
    const { example, value, evidence } = decimalSeparator;
    const amount = parseAmountCell(example, value).value;
    notes.push(`"${example}" is read as ${amount}, to match "${evidence}".`);
  }
  return notes;
}

/** Returns one user-facing sentence for each rule that the import applies without asking. */
export function listImportNotes(entries, { ambiguities, existingCount }) {
  const rowNotes = ROW_NOTES.flatMap(({ appliesTo, describe }) => {
    const matches = entries.filter(appliesTo);
    return matches.length > 0 ? describe(formatCount(matches.length, 'row'), matches[0]) : [];
  });
  return [
    ...rowNotes,
    ...(entries.length > 0 ? listFormatNotes(ambiguities) : []),
    ...(existingCount > 0 ? [EXISTING_CARDS_NOTE] : []),
  ];
}
