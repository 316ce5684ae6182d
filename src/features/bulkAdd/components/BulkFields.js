import { StyleSheet, View } from 'react-native';
import { getAmountFieldWidth } from '../../../components/fields/AmountField';
import FieldRow from '../../../components/fields/FieldRow';
import { spacing } from '../../../theme/theme';
import { useFieldRenderer } from '../../cardForm/useFieldRenderer';
import CompactPhotoField from '../../photos/components/CompactPhotoField';
import PhotoErrorNotice from '../../photos/components/PhotoErrorNotice';
import BulkChipRow from './BulkChipRow';

export const FIELD_ORDER = [
  'sport',
  'condition',
  'purchaseDate',
  'playerName',
  'year',
  'brand',
  'cardType',
  'sportOther',
  'gradeLabel',
  'purchasePrice',
];

const CARRIED_PROPS = { labelIcon: 'pin' };

/** The compact layout of a useCardForm result. It fits above the keyboard at 390×844. */
const BulkFields = ({ cardForm, hasLot, currencySymbol }) => {
  const renderField = useFieldRenderer(cardForm, { isCompact: true });

  return (
    <View style={styles.fields}>
      <FieldRow minWidths={[90, 90, 80]}>
        {renderField('sport', CARRIED_PROPS)}
        {renderField('condition', CARRIED_PROPS)}
        {renderField('purchaseDate', { ...CARRIED_PROPS, label: 'Date' })}
      </FieldRow>
      <View style={styles.playerRow}>
        {renderField('playerName', { hasScrollMargin: true, style: styles.playerField })}
        <CompactPhotoField {...cardForm.photoFieldProps} />
      </View>
      <PhotoErrorNotice photoCapture={cardForm.photoFieldProps.photoCapture} />
      <BulkChipRow cardForm={cardForm} />
      <FieldRow minWidths={[62, 90, 108]}>
        {renderField('year', { placeholder: '' })}
        {renderField('brand', { placeholder: '' })}
        {renderField('cardType', { placeholder: '' })}
      </FieldRow>
      <FieldRow minWidths={[95, 85, getAmountFieldWidth(currencySymbol)]}>
        {renderField('sportOther', CARRIED_PROPS)}
        {renderField('gradeLabel')}
        {renderField('purchasePrice', { placeholder: hasLot ? 'Share of lot' : '' })}
      </FieldRow>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 6 },
  playerRow: { flexDirection: 'row', gap: spacing.sm },
  playerField: { flex: 1 },
});

export default BulkFields;
