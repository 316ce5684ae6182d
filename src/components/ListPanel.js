import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, surfaces } from '../theme/theme';

/** A panel that draws a divider between its children. */
const ListPanel = ({ children }) => (
  <View style={styles.panel}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divider}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  panel: { ...surfaces.panel, overflow: 'hidden', paddingHorizontal: spacing.panel },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});

export default ListPanel;
