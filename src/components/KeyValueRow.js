import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';

/** A label and its value on one line. A value that does not fit moves to the next line. */
const KeyValueRow = ({ label, value }) => (
  <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
    <AppText color={colors.textSecondary}>{label}</AppText>
    <AppText align="right" style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
  value: { flexGrow: 1, fontVariant: ['tabular-nums'], maxWidth: '100%' },
});

export default KeyValueRow;
