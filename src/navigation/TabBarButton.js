import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useIsMotionReduced } from '../components/MotionContext';
import Touchable from '../components/Touchable';
import { useIsVeryNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, radii, spacing } from '../theme/theme';

const TabBarButton = ({ label, icon, isSelected, onPress }) => {
  const isMotionReduced = useIsMotionReduced();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const toValue = isSelected ? 1 : 0;
  const [progress] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(toValue);
    } else {
      Animated.spring(progress, {
        toValue,
        speed: 20,
        bounciness: 10,
        useNativeDriver: true,
      }).start();
    }
  }, [progress, toValue, isMotionReduced]);

  const color = isSelected ? colors.accent : colors.placeholder;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [3, 0] });

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, !isVeryNarrow && styles.equalWidthButton]}
    >
      <Animated.View style={{ transform: [{ translateY }] }}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      </Animated.View>
      <Animated.View style={[styles.indicator, { opacity: progress }]} />
      <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexGrow: 1, gap: spacing.xxs, paddingTop: 6 },
  equalWidthButton: { flexBasis: 0 },
  indicator: { backgroundColor: colors.accent, borderRadius: radii.pill, height: 3, width: 18 },
});

export default TabBarButton;
