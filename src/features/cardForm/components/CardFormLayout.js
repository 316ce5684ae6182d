import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { getAmountFieldWidth } from '../../../components/fields/AmountField';
import FieldRow from '../../../components/fields/FieldRow';
import Screen from '../../../components/Screen';
import PhotoField from '../../photos/components/PhotoField';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { useFieldRenderer } from '../useFieldRenderer';
import SuggestionRow from './SuggestionRow';

export const FIELD_ORDER = [
  'playerName',
  'year',
  'brand',
  'cardType',
  'sport',
  'condition',
  'sportOther',
  'gradeLabel',
  'purchasePrice',
  'purchaseDate',
];

/** The full-size layout of a useCardForm result, for Add Card and Edit Card. */
const CardFormLayout = ({ cardForm, header, children }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const renderField = useFieldRenderer(cardForm);
  const renderSuggestions = (name) =>
    cardForm.fieldFocus.focusedName === name && <SuggestionRow cardForm={cardForm} />;
  const sportOtherField = renderField('sportOther');
  const gradeField = renderField('gradeLabel');

  return (
    <Screen
      isLocked={cardForm.isSaving}
      header={header}
      footer={<Button label="Save" isBusy={cardForm.isBusy} onPress={cardForm.saveCard} />}
    >
      <PhotoField {...cardForm.photoFieldProps} />
      {renderField('playerName')}
      {renderSuggestions('playerName')}
      <FieldRow minWidths={[96, 164]}>
        {renderField('year')}
        {renderField('brand')}
      </FieldRow>
      {renderSuggestions('brand')}
      {renderField('cardType')}
      {renderSuggestions('cardType')}
      <FieldRow>
        {renderField('sport')}
        {renderField('condition')}
      </FieldRow>
      {(sportOtherField || gradeField) && (
        <FieldRow>
          {sportOtherField}
          {gradeField}
        </FieldRow>
      )}
      <FieldRow minWidths={[getAmountFieldWidth(currencySymbol)]}>
        {renderField('purchasePrice')}
        {renderField('purchaseDate')}
      </FieldRow>
      {children}
    </Screen>
  );
};

export default CardFormLayout;
