import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';

const DEFAULT_MIN_WIDTH = 130;

/**
 * Lays out fields side by side, in proportion to `minWidths`: the width that each child needs at
 * the default font size. A field that does not fit moves to the next line.
 */
const FieldRow = ({ minWidths = [], children }) => {
  const { fontScale } = useWindowDimensions();

  function renderCell(child, index) {
    const width = (minWidths[index] ?? DEFAULT_MIN_WIDTH) * fontScale;
    return (
      child && <View style={[styles.cell, { flexBasis: width, flexGrow: width }]}>{child}</View>
    );
  }

  return <View style={styles.row}>{Children.map(children, renderCell)}</View>;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { maxWidth: '100%' },
});

export default FieldRow;
