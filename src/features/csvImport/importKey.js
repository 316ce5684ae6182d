// An importKey is "<purchase hash>:<occurrence index>". Keys are stored, so a change to the hashed
// text makes every imported row look new.
import { parse as parseUuid, v5 as createHashedUuid } from 'uuid';
import { normalizeText } from '../../utils/text';

const HASH_NAMESPACE = parseUuid('5b0e7c1a-93d4-4f28-b6a7-2c81e9d04f35');

/** Sorts day and month, so that the hash does not depend on the date order that the user chose. */
function removeDateOrder(date) {
  const [year, month, day] = date.split('-');
  return month < day ? date : `${year}-${day}-${month}`;
}

/**
 * Hashes what was bought, for how much and when, from the parsed values of the row itself. Sport,
 * condition and sale are left out, because users fill those in later.
 */
export function hashPurchase({ playerName, year, brand, cardType, purchasePrice, purchaseDate }) {
  const values = [
    playerName,
    year,
    brand,
    // A spreadsheet saves the card number 007 as 7.
    cardType.replace(/#0+(?=\d)/, '#'),
    purchasePrice,
    purchaseDate && removeDateOrder(purchaseDate),
  ];
  return createHashedUuid(normalizeText(values.join('\n')), HASH_NAMESPACE);
}

export function formatImportKey(purchaseHash, occurrenceIndex) {
  return `${purchaseHash}:${occurrenceIndex}`;
}

export function parseImportKey(importKey) {
  const [purchaseHash, occurrenceIndex] = importKey.split(':');
  return { purchaseHash, occurrenceIndex: Number(occurrenceIndex) };
}
