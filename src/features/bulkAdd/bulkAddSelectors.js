import pick from 'lodash/pick';
import { getDateOfTimestamp } from '../../utils/dates';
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

/** A card bought on the day it was saved carries "Today", which is null, instead of that date. */
function getCarriedValues(card) {
  const values = pick(card, CARRIED_FIELDS);
  const isBoughtSameDay = card.purchaseDate === getDateOfTimestamp(card.createdAt);
  return isBoughtSameDay ? { ...values, purchaseDate: null } : values;
}

/** Selects a blank form with the carried fields of a reopened batch, or of the previous visit. */
export function selectInitialBulkValues(state) {
  const { lastBulkSport, lastBulkCondition } = selectSettings(state);
  const lastCard = selectLastBatchCard(state);
  return {
    ...BLANK_VALUES,
    sport: lastBulkSport,
    condition: lastBulkCondition,
    ...(lastCard && getCarriedValues(lastCard)),
  };
}

/** Selects whether the purchase price of `cardId` is a share of the open lot. */
export function selectHasLotShare(state, cardId) {
  const members = selectBulkBatch(state).lot?.members ?? [];
  return members.some((member) => member.cardId === cardId && member.typedPrice === null);
}
