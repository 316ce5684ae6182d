import { StyleSheet, View } from 'react-native';
import { addOpacity, colors, radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill-shaped button inside a full-height touch target. Other props go to Touchable. */
const Chip = ({ label, onPress, icon, iconColor, isActive = false, style, ...touchableProps }) => {
  const color = isActive ? colors.accent : colors.text;
  return (
    <Touchable onPress={() => onPress()} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  activePill: { backgroundColor: addOpacity(colors.accent), borderColor: colors.accent },
  label: { flexShrink: 1 },
});

export default Chip;
