import { subDays } from 'date-fns/subDays';
import {
  applyListing,
  applySaleReversal,
  applyUnlisting,
  createEventMetadata,
} from '../../src/features/cards/cardOperations';
import { BUILT_IN_PROFILES } from '../../src/features/feeProfiles/builtInProfiles';
import { applySampleSale, generateCards } from './generateCards';

/** Generates unsold cards whose history has every event type. */
export function generateUnsoldCards() {
  const cards = generateCards(6).filter((card) => card.sale === null);
  const [unlistedCard, revertedCard] = cards;
  const [profile] = BUILT_IN_PROFILES;
  applyListing(unlistedCard, { eventMetadata: createEventMetadata() });
  applyUnlisting(unlistedCard, { eventMetadata: createEventMetadata() });
  applySampleSale(revertedCard, { salePrice: '50.00', profile, soldAt: new Date() });
  applySaleReversal(revertedCard, { eventMetadata: createEventMetadata() });
  return cards;
}

export function generateCardsWithOneSale() {
  return generateCards(40).slice(-4);
}

export function generateCardsWithNetLoss() {
  return generateCards(40, { salePriceFactor: 0.62 });
}

export function generateCardsWithOldSales() {
  return generateCards(20, { endDate: subDays(new Date(), 200) });
}
