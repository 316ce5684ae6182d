import { OTHER_SPORT } from '../../cards/cardModel';
import { createKeywordMap, getKeyword } from './keywords';

const SPORTS_BY_KEYWORD = createKeywordMap({
  Baseball: ['MLB'],
  Basketball: ['NBA', 'WNBA'],
  Football: ['NFL', 'American Football'],
  Hockey: ['NHL', 'Ice Hockey'],
  Soccer: ['MLS', 'Fútbol'],
  [OTHER_SPORT]: [],
});

/** Returns `{ sport, sportOther }`. An unknown sport is Other, and blank `text` gives a null sport. */
export function parseSportCell(text) {
  if (text === '') {
    return { sport: null, sportOther: '' };
  }
  const sport = SPORTS_BY_KEYWORD.get(getKeyword(text.replace(/ cards?\b.*/i, '')));
  return sport ? { sport, sportOther: '' } : { sport: OTHER_SPORT, sportOther: text };
}
