import { sportColors } from '../../theme/theme';
import { CONDITION_LABELS, CONDITIONS, SPORT_ICONS, SPORTS } from './cardModel';

export const SPORT_OPTIONS = SPORTS.map((sport) => ({
  value: sport,
  label: sport,
  icon: SPORT_ICONS[sport],
  iconColor: sportColors[sport],
}));

export const CONDITION_OPTIONS = CONDITIONS.map((condition) => ({
  value: condition,
  label: CONDITION_LABELS[condition],
  shortLabel: CONDITION_LABELS[condition].replace('Raw · ', ''),
}));
