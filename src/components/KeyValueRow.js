import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A label and its value on one line. A value that does not fit moves to the next line. With
 * `onEdit` it is a button with a pencil icon.
 */
const KeyValueRow = ({ label, value, onEdit }) => {
  const Container = onEdit ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}, ${value}`}
      accessibilityHint={onEdit && 'Edits the value'}
      onPress={onEdit}
      style={[styles.row, onEdit && styles.editableRow]}
    >
      <AppText color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.valueCell}>
        {onEdit && <Icon name="pencil-outline" size={16} color={colors.accent} />}
        <AppText align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  // The touch target overlaps the adjacent rows, so that all rows keep the same spacing.
  editableRow: { marginVertical: -spacing.md, paddingVertical: spacing.md, zIndex: 1 },
  label: { maxWidth: '100%' },
  valueCell: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default KeyValueRow;
