import { createCard } from '../src/features/cards/cardOperations';
import { buildCardFields } from './builders';

/** Builds a card whose Added event is at `dateTime`, which is local unless it ends in "Z". */
export function buildCardAddedAt(dateTime, fieldOverrides) {
  return createCard(buildCardFields(fieldOverrides), new Date(dateTime).toISOString());
}
