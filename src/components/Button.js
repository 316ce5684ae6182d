import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsVeryNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useThrottledPress } from '../hooks/useThrottledPress';
import { addOpacity, colors, radii, sizes, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { textColor: colors.textOnAccent, surface: { backgroundColor: colors.accent } },
  secondary: { textColor: colors.text, surface: surfaces.input },
  destructive: { textColor: colors.loss, surface: { backgroundColor: addOpacity(colors.loss) } },
};

/** `variant` is 'primary', 'secondary' or 'destructive'. Other props go to Touchable. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const { textColor, surface } = VARIANTS[variant];
  const pressThrottled = useThrottledPress(onPress);
  const isVeryNarrow = useIsVeryNarrowWindow();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => pressThrottled()}
      style={[surface, styles.button, isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {/* The hidden content keeps its width, so that a busy button does not move adjacent buttons. */}
      <View style={[styles.content, isBusy && styles.hiddenContent]}>
        {icon && !isVeryNarrow && <Icon name={icon} color={iconColor ?? textColor} />}
        <AppText
          variant={isCompact ? 'control' : 'row'}
          color={textColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={textColor} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.button,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: sizes.touchTarget },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1 },
});

export default Button;
