import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import { CONDITION_OPTIONS, SPORT_OPTIONS } from '../cards/cardOptions';

// "submit" keeps the keyboard up while focus moves to the next field.
const TEXT_PROPS = {
  component: TextField,
  autoCapitalize: 'words',
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

/** The FormField props of each field of the card form. */
export const CARD_FIELDS = {
  playerName: { ...TEXT_PROPS, label: 'Player', placeholder: 'Name on the card' },
  year: {
    ...TEXT_PROPS,
    label: 'Year',
    placeholder: 'Optional',
    keyboardType: 'number-pad',
    autoCapitalize: 'none',
  },
  brand: { ...TEXT_PROPS, label: 'Brand', placeholder: 'Optional' },
  cardType: { ...TEXT_PROPS, label: 'Card type or set', placeholder: 'Rookie, refractor, auto…' },
  sport: { component: SelectField, label: 'Sport', options: SPORT_OPTIONS },
  sportOther: { ...TEXT_PROPS, label: 'Sport name', placeholder: 'Racing' },
  condition: { component: SelectField, label: 'Condition', options: CONDITION_OPTIONS },
  gradeLabel: { ...TEXT_PROPS, label: 'Grade', placeholder: 'PSA 9', autoCapitalize: 'characters' },
  purchasePrice: { component: AmountField, label: 'Purchase price' },
  purchaseDate: { component: DateField, label: 'Purchase date' },
};

export function isTextField(name) {
  return [TextField, AmountField].includes(CARD_FIELDS[name].component);
}
