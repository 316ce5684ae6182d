import mapValues from 'lodash/mapValues';
import { GRADED_CONDITION, OTHER_SPORT } from '../cards/cardModel';

/** A null `purchaseDate` means the day of saving. */
export const BLANK_VALUES = {
  playerName: '',
  year: '',
  brand: '',
  cardType: '',
  sport: null,
  sportOther: '',
  condition: null,
  gradeLabel: '',
  purchasePrice: '',
  purchaseDate: null,
  photoPath: null,
};

export function getFormValues(card) {
  return {
    ...mapValues(BLANK_VALUES, (blankValue, name) => card[name]),
    year: String(card.year ?? ''),
  };
}

export function isFieldVisible(name, { sport, condition }) {
  if (name === 'sportOther') {
    return sport === OTHER_SPORT;
  }
  return name !== 'gradeLabel' || condition === GRADED_CONDITION;
}
