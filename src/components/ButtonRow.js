import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
    rowGap: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '42%', paddingHorizontal: CELL_PADDING },
});

export default ButtonRow;
