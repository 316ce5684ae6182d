import { StyleSheet, View } from 'react-native';
import { colors, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A labelled figure. With `onPress` it is a button. */
const StatTile = ({ label, value, valueColor, onPress }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      <AppText variant="caption" color={colors.textSecondary}>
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
    paddingVertical: spacing.md,
  },
});

export default StatTile;
