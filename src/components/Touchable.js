import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/theme';

/** The base of every control: a button role, a 44-point target, and dimming while pressed. */
const Touchable = ({ style, disabled, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && !pressableProps['aria-busy'] && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
