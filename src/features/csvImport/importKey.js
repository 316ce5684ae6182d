// An importKey is "<purchase key>:<occurrence index>". Keys are stored, so a change to their text
// makes every imported row look new.
import { normalizeText } from '../../utils/text';

/** Sorts day and month, so that the key does not depend on the date order that the user chose. */
function removeDateOrder(date) {
  const [year, month, day] = date.split('-');
  return month < day ? date : `${year}-${day}-${month}`;
}

/**
 * Identifies what was bought, for how much and when, from the parsed values of the row itself. Sport,
 * condition and sale are left out, because users fill those in later.
 */
export function getPurchaseKey({ playerName, year, brand, cardType, purchasePrice, purchaseDate }) {
  const values = [
    playerName,
    year,
    brand,
    // A spreadsheet saves the card number 007 as 7.
    cardType.replace(/#0+(?=\d)/, '#'),
    purchasePrice,
    purchaseDate && removeDateOrder(purchaseDate),
  ];
  return normalizeText(values.join('\n'));
}

export function formatImportKey(purchaseKey, occurrenceIndex) {
  return `${purchaseKey}:${occurrenceIndex}`;
}

export function parseImportKey(importKey) {
  // The purchase key can contain a colon too.
  const colonIndex = importKey.lastIndexOf(':');
  return {
    purchaseKey: importKey.slice(0, colonIndex),
    occurrenceIndex: Number(importKey.slice(colonIndex + 1)),
  };
}
