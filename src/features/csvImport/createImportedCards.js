import { v4 as createUuid } from 'uuid';
import { getTimestamp } from '../../utils/dates';
import { mapInBatches } from '../../utils/mapInBatches';
import { Status } from '../cards/cardModel';
import { applyListing, applySale, createCard, createEventMetadata } from '../cards/cardOperations';
import { formatImportKey } from './importKey';

/** Creates card number `copyIndex` of `entry`, with `answers` for the values that its row lacks. */
export function createEntryCard(entry, answers, copyIndex = 0, createdAt = getTimestamp()) {
  const { id, fields, status, terms, purchaseKey, firstOccurrenceIndex } = entry;
  const card = createCard(
    {
      ...fields,
      id: id !== null && copyIndex === 0 ? id : createUuid(),
      sport: fields.sport ?? answers.sport,
      condition: fields.condition ?? answers.condition,
      purchasePrice: fields.purchasePrice ?? answers.purchasePrice,
      purchaseDate: fields.purchaseDate ?? answers.purchaseDate,
      importKey: formatImportKey(purchaseKey, firstOccurrenceIndex + copyIndex),
    },
    createdAt,
  );

  if (status === Status.Listed) {
    applyListing(card, { eventMetadata: createEventMetadata(createdAt) });
  } else if (status === Status.Sold) {
    applySale(card, {
      saleId: createUuid(),
      terms: { ...terms, saleDate: terms.saleDate ?? answers.saleDate },
      eventMetadata: createEventMetadata(createdAt),
    });
  }
  return card;
}

/** Resolves to the cards of `plan`, in file order. `batchOptions` go to mapInBatches. */
export async function createImportedCards(plan, answers, batchOptions) {
  if (plan.openQuestions.length > 0) {
    throw new Error(`answers.${plan.openQuestions[0].name} is required by the plan`);
  }
  const copies = [];
  for (const entry of plan.entries) {
    for (let copyIndex = 0; copyIndex < entry.quantity; copyIndex++) {
      copies.push({ entry, copyIndex });
    }
  }
  const createdAt = getTimestamp();
  const createCopy = ({ entry, copyIndex }) =>
    createEntryCard(entry, answers, copyIndex, createdAt);
  return mapInBatches(copies, createCopy, batchOptions);
}
