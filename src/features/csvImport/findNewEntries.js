import { mapInBatches } from '../../utils/mapInBatches';
import { getPurchaseKey, parseImportKey } from './importKey';

const BLANK_FIELD_SETS = [
  { purchasePrice: null },
  { purchaseDate: null },
  { purchasePrice: null, purchaseDate: null },
];

/** Adds `amount` to the count of `key` in the Map `counts`, and returns the previous count. */
function addCount(counts, key, amount) {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + amount);
  return count;
}

/** Subtracts up to `maxAmount` from the count of `key`, and returns the amount subtracted. */
function takeCount(counts, key, maxAmount) {
  const amount = Math.min(counts.get(key) ?? 0, maxAmount);
  if (amount > 0) {
    addCount(counts, key, -amount);
  }
  return amount;
}

function getDetailKey(purchaseKey, { gradeLabel }, sale) {
  return [purchaseKey, gradeLabel, sale?.salePrice].join('\n');
}

/** Counts the imported cards that no id in `fileIds` refers to, by purchase and detail key. */
async function indexStoredCards(storedCards, fileIds, signal) {
  const index = {
    storedIds: new Set(),
    countsByPurchaseKey: new Map(),
    countsByDetailKey: new Map(),
    nextOccurrenceIndexes: new Map(),
  };

  function indexCard(card) {
    index.storedIds.add(card.id);
    if (!card.importKey) {
      return;
    }
    const { purchaseKey, occurrenceIndex } = parseImportKey(card.importKey);
    const nextIndex = index.nextOccurrenceIndexes.get(purchaseKey) ?? 0;
    index.nextOccurrenceIndexes.set(purchaseKey, Math.max(nextIndex, occurrenceIndex + 1));
    if (!fileIds.has(card.id)) {
      addCount(index.countsByPurchaseKey, purchaseKey, 1);
      addCount(index.countsByDetailKey, getDetailKey(purchaseKey, card, card.sale), 1);
    }
  }

  await mapInBatches(storedCards, indexCard, { signal });
  return index;
}

/**
 * Returns the `entries` that have cards not in `storedCards`, each with `quantity` reduced to those
 * cards and with the `firstOccurrenceIndex` of their import keys.
 *
 * Each stored card accounts for one card of the file. Among identical purchases it goes first to a
 * row with its grade and sale price, so sorting the rows or fixing one does not change which is new.
 */
export async function findNewEntries(entries, storedCards, signal) {
  const fileIds = new Set(entries.map((entry) => entry.id));
  const { storedIds, countsByPurchaseKey, countsByDetailKey, nextOccurrenceIndexes } =
    await indexStoredCards(storedCards, fileIds, signal);

  function matchByDetails({ id, quantity, purchaseKey, fields, terms }) {
    const countWithoutId = id === null ? quantity : quantity - 1;
    const detailKey = getDetailKey(purchaseKey, fields, terms);
    const matchedCount = takeCount(countsByDetailKey, detailKey, countWithoutId);
    return countWithoutId - takeCount(countsByPurchaseKey, purchaseKey, matchedCount);
  }
  const countsAfterDetails = await mapInBatches(entries, matchByDetails, { signal });

  function matchByPurchase({ purchaseKey }, entryIndex) {
    const count = countsAfterDetails[entryIndex];
    return count - takeCount(countsByPurchaseKey, purchaseKey, count);
  }
  const countsAfterPurchase = await mapInBatches(entries, matchByPurchase, { signal });

  // The user may have filled in a cost or date that was blank at the earlier import.
  const hasUnmatchedCards = [...countsByPurchaseKey.values()].some((count) => count > 0);
  function matchByBlankCells({ fields }, count) {
    let unmatchedCount = count;
    for (const blankFields of BLANK_FIELD_SETS) {
      if (hasUnmatchedCards && unmatchedCount > 0) {
        unmatchedCount -= takeCount(
          countsByPurchaseKey,
          getPurchaseKey({ ...fields, ...blankFields }),
          unmatchedCount,
        );
      }
    }
    return unmatchedCount;
  }

  function reduceEntry(entry, entryIndex) {
    const id = storedIds.has(entry.id) ? null : entry.id;
    const quantity =
      matchByBlankCells(entry, countsAfterPurchase[entryIndex]) + (id === null ? 0 : 1);
    const firstOccurrenceIndex = addCount(nextOccurrenceIndexes, entry.purchaseKey, quantity);
    return { firstOccurrenceIndex, ...entry, id, quantity };
  }
  const reducedEntries = await mapInBatches(entries, reduceEntry, { signal });

  return reducedEntries.filter((entry) => entry.quantity > 0);
}
