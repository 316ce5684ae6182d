import Button from '../../../components/Button';
import FieldRow from '../../../components/fields/FieldRow';
import Screen from '../../../components/Screen';
import PhotoField from '../../photos/components/PhotoField';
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
  const renderField = useFieldRenderer(cardForm);
  const renderSuggestions = (name) =>
    cardForm.fieldFocus.focusedName === name && <SuggestionRow cardForm={cardForm} />;
  const sportOtherField = renderField('sportOther');
  const gradeField = renderField('gradeLabel');

  return (
    <Screen
      header={header}
      footer={<Button label="Save" isBusy={cardForm.isBusy} onPress={cardForm.saveCard} />}
    >
      <PhotoField {...cardForm.photoFieldProps} />
      {renderField('playerName')}
      {renderSuggestions('playerName')}
      <FieldRow weights={[1, 1.7]}>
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
      <FieldRow>
        {renderField('purchasePrice')}
        {renderField('purchaseDate')}
      </FieldRow>
      {children}
    </Screen>
  );
};

export default CardFormLayout;
