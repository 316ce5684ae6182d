import times from 'lodash/times';
import { v4 as createUuid } from 'uuid';
import {
  applyListing,
  applySale,
  createCard,
  createEventMetadata,
} from '../src/features/cards/cardOperations';
import { BUILT_IN_PROFILES } from '../src/features/feeProfiles/builtInProfiles';

export const CUSTOM_PROFILE = {
  id: '5d1c7e90-4b26-4f83-a1d7-6e0b9c38f207',
  name: 'Whatnot',
  percent: '11',
  fixed: '0.30',
  builtIn: false,
  archived: false,
};

export function buildCardFields(overrides) {
  return {
    playerName: 'J. Rivera',
    year: 2019,
    brand: 'Topps',
    cardType: '',
    sport: 'Baseball',
    sportOther: '',
    condition: 'Raw-NearMint',
    gradeLabel: '',
    purchasePrice: '10.00',
    purchaseDate: '2026-12-06',
    photoPath: null,
    ...overrides,
  };
}

/** With the default card, these terms give a fee of 6.80 and a profit of 29.20. */
export function buildSaleTerms(overrides) {
  return {
    salePrice: '50.00',
    platformId: BUILT_IN_PROFILES[0].id,
    platformNameAtSale: 'eBay',
    feePercentAtSale: '13',
    feeFixedAtSale: '0.30',
    shippingCost: '4.00',
    saleDate: '2027-01-05',
    ...overrides,
  };
}

export function buildCard(fieldOverrides) {
  return createCard(buildCardFields(fieldOverrides));
}

export function buildListedCard(fieldOverrides) {
  const card = buildCard(fieldOverrides);
  applyListing(card, { eventMetadata: createEventMetadata() });
  return card;
}

export function buildSoldCard(fieldOverrides, termOverrides) {
  const card = buildCard(fieldOverrides);
  applySale(card, {
    saleId: createUuid(),
    terms: buildSaleTerms(termOverrides),
    eventMetadata: createEventMetadata(),
  });
  return card;
}

export const buildCards = (cardCount) => times(cardCount, () => buildCard());
