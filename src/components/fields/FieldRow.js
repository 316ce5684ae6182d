import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';

/** Lays out fields side by side. `weights` gives each child's relative width; the default is 1. */
const FieldRow = ({ weights = [], children }) => (
  <View style={styles.row}>
    {Children.map(
      children,
      (child, index) => child && <View style={{ flex: weights[index] ?? 1 }}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

export default FieldRow;
