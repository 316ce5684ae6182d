import { StyleSheet } from 'react-native';
import Touchable from '../../../components/Touchable';
import { spacing, surfaces } from '../../../theme/theme';

/** A full-width panel that is a button and lays out its children in a row. */
const WideTile = (touchableProps) => <Touchable style={styles.tile} {...touchableProps} />;

const styles = StyleSheet.create({
  tile: {
    ...surfaces.panel,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.stack,
  },
});

export default WideTile;
