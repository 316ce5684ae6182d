import { StyleSheet, View } from 'react-native';
import { colors, spacing, surfaces } from '../../../theme/theme';

/** One row's part of a ListPanel, for a virtualized list, which renders each row separately. */
const PanelSlice = ({ isFirst, isLast, children }) => (
  <View style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
    <View style={!isFirst && styles.divider}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  slice: { ...surfaces.panel, marginVertical: spacing.stack, paddingHorizontal: spacing.panel },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0, marginTop: 0 },
  openBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    marginBottom: 0,
  },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});

export default PanelSlice;
