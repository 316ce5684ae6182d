import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, radii, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A row of `options` ({ value, label }). In a narrow window or with large text, a label of two
 * words takes two lines. If the row still does not fit, it scrolls sideways.
 */
const SegmentedControl = ({ options, value, onChange }) => {
  const scrollViewRef = useRef(null);
  const shouldWrapLabels = useIsNarrowWindow();
  const isInSecondHalf = options.findIndex((option) => option.value === value) > options.length / 2;

  const scrollToSelection = useCallback(() => {
    if (isInSecondHalf) {
      scrollViewRef.current.scrollToEnd({ animated: false });
    } else {
      scrollViewRef.current.scrollTo({ x: 0, animated: false });
    }
  }, [isInSecondHalf]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View role="tablist" style={styles.control}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <AppText
                  variant="segment"
                  align="center"
                  color={isSelected ? colors.textOnAccent : colors.textSecondary}
                >
                  {shouldWrapLabels ? option.label.replace(' ', '\n') : option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  control: { ...surfaces.panel, borderRadius: radii.button, overflow: 'hidden' },
  segments: { flexGrow: 1, paddingHorizontal: spacing.xs },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: {
    alignItems: 'center',
    borderRadius: radii.button - spacing.xs,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selectedSegment: { backgroundColor: colors.accent },
});

export default SegmentedControl;
