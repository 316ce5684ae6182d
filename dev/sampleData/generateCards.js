import times from 'lodash/times';
import { v4 as createUuid } from 'uuid';
import { CONDITIONS, GRADED_CONDITION } from '../../src/features/cards/cardModel';
import {
  applyListing,
  applySale,
  createCard,
  createEventMetadata,
} from '../../src/features/cards/cardOperations';
import { BUILT_IN_PROFILES } from '../../src/features/feeProfiles/builtInProfiles';
import { getPlatformTerms } from '../../src/features/sales/saleTerms';
import { formatIsoDate } from '../../src/utils/dates';
import { GRADES, INITIALS, SETS_BY_SPORT, SURNAMES } from './sampleCatalog';

const DAY_MS = 24 * 60 * 60 * 1000;
const RANDOM_SEED = 2027;
const HISTORY_MS = 180 * DAY_MS;
const MAX_HOLDING_MS = 45 * DAY_MS;

/** Returns a Park–Miller generator of numbers in [0, 1), so that a seed gives the same cards. */
function createRandomGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

const pickRandom = (items, getRandom) => items[Math.floor(getRandom() * items.length)];
const roundToHalf = (value) => (Math.round(value * 2) / 2).toFixed(2);

function generatePlayerName(getRandom) {
  const surnames = times(getRandom() < 0.2 ? 2 : 1, () => pickRandom(SURNAMES, getRandom));
  return `${pickRandom(INITIALS, getRandom)}. ${surnames.join('-')}`;
}

function generateFields(purchasedAt, getRandom) {
  const sport = pickRandom(Object.keys(SETS_BY_SPORT), getRandom);
  const [brand, cardType] = pickRandom(SETS_BY_SPORT[sport], getRandom);
  const condition = pickRandom([...CONDITIONS, GRADED_CONDITION], getRandom);
  return {
    playerName: generatePlayerName(getRandom),
    year: 2016 + Math.floor(getRandom() * 10),
    brand,
    cardType,
    sport,
    sportOther: '',
    condition,
    gradeLabel: condition === GRADED_CONDITION ? pickRandom(GRADES, getRandom) : '',
    purchasePrice: roundToHalf(6 + getRandom() ** 2 * 170),
    purchaseDate: formatIsoDate(purchasedAt),
    photoPath: null,
  };
}

/** Sells `card` on the platform of the fee `profile` at the Date `soldAt`. */
export function applySampleSale(card, { salePrice, profile, soldAt }) {
  const terms = {
    ...getPlatformTerms(profile),
    salePrice,
    shippingCost: '4.00',
    saleDate: formatIsoDate(soldAt),
  };
  applySale(card, {
    saleId: createUuid(),
    terms,
    eventMetadata: createEventMetadata(soldAt.toISOString()),
  });
}

/**
 * Generates `cardCount` cards bought in the six months before the Date `endDate`: 40% Sold and 20%
 * Listed. `salePriceFactor` multiplies every sale price.
 */
export function generateCards(cardCount, { endDate = new Date(), salePriceFactor = 1 } = {}) {
  const getRandom = createRandomGenerator(RANDOM_SEED);

  return times(cardCount, (index) => {
    const ageMs = (HISTORY_MS * (cardCount - index - 0.9)) / cardCount;
    const purchasedAt = new Date(endDate.getTime() - ageMs);
    const holdingMs = Math.min(ageMs, MAX_HOLDING_MS) * getRandom();
    const card = createCard(generateFields(purchasedAt, getRandom), purchasedAt.toISOString());

    const isSold = [0, 2].includes(index % 5);
    if (isSold || index % 5 === 4) {
      const listedAt = new Date(purchasedAt.getTime() + holdingMs / 2);
      applyListing(card, { eventMetadata: createEventMetadata(listedAt.toISOString()) });
    }
    if (isSold) {
      applySampleSale(card, {
        salePrice: roundToHalf(
          Number(card.purchasePrice) * (0.7 + getRandom() * 1.8) * salePriceFactor,
        ),
        profile: pickRandom(BUILT_IN_PROFILES, getRandom),
        soldAt: new Date(purchasedAt.getTime() + holdingMs),
      });
    }
    return card;
  });
}
