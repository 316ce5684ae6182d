const TOTAL_WORD = /^((sub)?totals?|sum|average|profit|net|roi)$/;
const QUALIFIER_WORD =
  /^(sub|grand|running|overall|all|of|for|cards?|costs?|spent|spend|paid|invested|investment|sales?|sold|fees?|loss|value|q|ytd)$/;
const MONTH_WORD =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/;
const COUNT = /^\d{1,4}( cards?)?$/i;
// Formulas copied down a sheet leave "$0.00" in its unused rows.
const BLANK_OR_ZERO = /^[0.,\s$€£-]*$/;

// A total row has sums and may have a date, so only these fields distinguish it from a card.
const DESCRIPTIVE_FIELDS = [
  'playerName',
  'description',
  'id',
  'brand',
  'cardType',
  'sport',
  'condition',
  'status',
];

/** Returns true for "Grand Total Spent" and "March 2026 subtotal", and false for "Topps Total". */
function isTotalLabel(text) {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return (
    words.every(
      (word) => TOTAL_WORD.test(word) || QUALIFIER_WORD.test(word) || MONTH_WORD.test(word),
    ) && words.some((word) => TOTAL_WORD.test(word))
  );
}

/** Returns whether a row has a label such as "Total" and nothing else that describes a card. */
function isTotalRow(rawCells, cells) {
  const isCardDescribed = DESCRIPTIVE_FIELDS.some(
    (field) => cells[field] !== '' && !isTotalLabel(cells[field]) && !COUNT.test(cells[field]),
  );
  return !isCardDescribed && rawCells.some(isTotalLabel);
}

/** Returns the user-facing reason why a row is not a card, or null if it may be one. */
export function getSkipCause(rawCells, cells) {
  if (isTotalRow(rawCells, cells)) {
    return 'Looks like a total, not a card';
  }
  const isUnused = Object.values(cells).every((text) => BLANK_OR_ZERO.test(text));
  return isUnused ? 'Has nothing in the matched columns' : null;
}
