import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import AmountField from '../../../components/fields/AmountField';
import FormField from '../../../components/fields/FormField';
import TextButton from '../../../components/TextButton';
import { colors, sizes, spacing } from '../../../theme/theme';

/**
 * The fee that replaces the calculated one. Omit `onReset` if the platform has no rate. Other
 * props go to FormField.
 */
const TypedFeeField = ({ onReset, ...fieldProps }) => (
  <View style={styles.field}>
    <FormField
      component={AmountField}
      name="typedFee"
      label="Fee from your statement"
      {...fieldProps}
    />
    <View style={styles.hintRow}>
      <AppText variant="caption" color={colors.textSecondary} style={styles.hint}>
        Capped at the sale price.
      </AppText>
      {onReset && <TextButton label="Reset fee" onPress={onReset} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  field: { marginBottom: -spacing.sm },
  hintRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  hint: { flex: 1 },
});

export default TypedFeeField;
