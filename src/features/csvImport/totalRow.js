const TOTAL_LABEL = /^\W*((sub-?)?totals?|sum|average|profit|net|roi)\b|\b(sub)?totals?\W*$/i;
const COUNT = /^\d{1,4}( cards?)?$/i;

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
export function isTotalRow(rawCells, cells) {
  const isCardDescribed = DESCRIPTIVE_FIELDS.some(
    (field) => cells[field] !== '' && !TOTAL_LABEL.test(cells[field]) && !COUNT.test(cells[field]),
  );
  return !isCardDescribed && rawCells.some((text) => TOTAL_LABEL.test(text));
}
