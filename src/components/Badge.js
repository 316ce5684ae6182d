import { StyleSheet, View } from 'react-native';
import { addOpacity, colors, radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, icon, color = colors.text, style }) => (
  <View style={[styles.badge, { backgroundColor: addOpacity(color) }, style]}>
    {icon && <Icon name={icon} size={13} color={color} />}
    <AppText variant="badge" color={color} numberOfLines={1} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});

export default Badge;
