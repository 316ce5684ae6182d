const TOTAL_LABEL = /^\W*((sub-?)?totals?|sum|average|profit|net|roi)\b|\b(sub)?totals?\W*$/i;
const COUNT = /^\d{1,4}( cards?)?$/i;
// Formulas copied down a sheet leave "$0.00" in its unused rows.
const BLANK_OR_ZERO = /^[0.,\s$€£-]*$/;

// A total row has sums in the numeric columns, so only these fields tell it from a card.
const DESCRIPTIVE_FIELDS = [
  'playerName',
  'description',
  'id',
  'brand',
  'cardType',
  'sport',
  'condition',
  'status',
  'purchaseDate',
  'saleDate',
];

/** Returns whether a row has a label such as "Total" and nothing else that describes a card. */
function isTotalRow(rawCells, cells) {
  const isCardDescribed = DESCRIPTIVE_FIELDS.some(
    (field) => cells[field] !== '' && !TOTAL_LABEL.test(cells[field]) && !COUNT.test(cells[field]),
  );
  return !isCardDescribed && rawCells.some((text) => TOTAL_LABEL.test(text));
}

/** Returns the user-facing reason why a row is not a card, or null if it may be one. */
export function getSkipCause(rawCells, cells) {
  if (isTotalRow(rawCells, cells)) {
    return 'Looks like a total, not a card';
  }
  const isUnused = Object.values(cells).every((text) => BLANK_OR_ZERO.test(text));
  return isUnused ? 'Has nothing in the matched columns' : null;
}
