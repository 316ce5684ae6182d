import pick from 'lodash/pick';
import { BLANK_VALUES } from '../cardForm/cardFormValues';
import { selectCardById } from '../cards/cardSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectBulkBatch } from './bulkBatchSlice';

export const CARRIED_FIELDS = ['sport', 'sportOther', 'condition', 'purchaseDate'];

/** Selects the newest card of the open batch, or null. */
export function selectLastBatchCard(state) {
  const cardId = selectBulkBatch(state).cardIds.at(-1);
  return cardId === undefined ? null : selectCardById(state, cardId);
}

/** Selects a blank form with the carried fields of a reopened batch, or of the previous visit. */
export function selectInitialBulkValues(state) {
  const { lastBulkSport, lastBulkCondition } = selectSettings(state);
  return {
    ...BLANK_VALUES,
    sport: lastBulkSport,
    condition: lastBulkCondition,
    ...pick(selectLastBatchCard(state), CARRIED_FIELDS),
  };
}

/** Selects whether the purchase price of `cardId` is a share of the open lot. */
export function selectHasLotShare(state, cardId) {
  const members = selectBulkBatch(state).lot?.members ?? [];
  return members.some((member) => member.cardId === cardId && member.typedPrice === null);
}
