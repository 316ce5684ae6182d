import { createCard } from '../../src/features/cards/cardOperations';
import { BUILT_IN_PROFILES } from '../../src/features/feeProfiles/builtInProfiles';
import { applySampleSale } from './generateCards';

const EXTREME_FIELDS = {
  playerName: 'Maximiliano Bartholomew Featherstonehaugh-Wojciechowski de la Santísima Trinidad',
  year: 1860,
  brand: 'Worldwide Amalgamated Chewing Gum and Tobacco Card Company 1',
  cardType: 'Superfractor Rookie Patch Autograph Booklet, One of One, Gold Shimmer Variation',
  sport: 'Other',
  sportOther: 'International Synchronized Figure Skates',
  condition: 'Graded',
  gradeLabel: 'BGS 10 Pristine Black Label, Autograph 9',
  purchasePrice: '1000000.00',
  purchaseDate: '1999-12-28',
  photoPath: null,
};

/** Generates cards with the longest text and the largest amounts: a gain, a loss and two unsold. */
export function generateExtremeCards() {
  const [profile] = BUILT_IN_PROFILES;
  const gainCard = createCard({ ...EXTREME_FIELDS, purchasePrice: '0.01' });
  const lossCard = createCard(EXTREME_FIELDS);
  applySampleSale(gainCard, { salePrice: '1000000.00', profile, soldAt: new Date() });
  applySampleSale(lossCard, { salePrice: '0.25', profile, soldAt: new Date() });
  return [createCard(EXTREME_FIELDS), gainCard, lossCard, createCard(EXTREME_FIELDS)];
}
