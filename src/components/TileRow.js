import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

/** Lays out two or three tiles side by side. A tile whose value does not fit wraps to a new line. */
const TileRow = ({ children }) => {
  const tiles = Children.toArray(children);
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <View key={tile.key} style={[styles.cell, tiles.length > 2 && styles.narrowCell]}>
          {tile}
        </View>
      ))}
    </View>
  );
};

const CELL_PADDING = spacing.stack / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
    rowGap: spacing.stack,
  },
  // Just under half, so that rounding never wraps two cells that fit.
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '49.9%', paddingHorizontal: CELL_PADDING },
  narrowCell: { minWidth: '28%' },
});

export default TileRow;
