import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsVeryNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Returns the content width of a tile in a row of two. */
function useHalfRowContentWidth() {
  const { width } = useWindowDimensions();
  const tileWidth = (width - 2 * spacing.gutter - spacing.stack) / 2;
  return Math.floor(tileWidth) - 2 * (spacing.panel + surfaces.panel.borderWidth);
}

/** A labelled figure. With `onPress` it is a button. */
const StatTile = ({ label, value, valueColor, onPress }) => {
  const Container = onPress ? Touchable : View;
  // A longer label wraps. Without this limit it would push its tile to a new line of the TileRow.
  const maxWidth = useHalfRowContentWidth();
  const isVeryNarrow = useIsVeryNarrowWindow();

  return (
    <Container accessible aria-label={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      <AppText variant="caption" color={colors.textSecondary} style={!isVeryNarrow && { maxWidth }}>
        {label}
      </AppText>
      <AppText variant="value" color={valueColor}>
        {value}
      </AppText>
    </Container>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...surfaces.panel,
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.stack,
  },
});

export default StatTile;
