import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing } from '../theme/theme';
import KeyboardSafeView from './KeyboardSafeView';
import ScrollArea from './ScrollArea';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`, scrolling content
 * and a pinned `footer`. A screen that brings its own list sets `isScrollable` to false. While
 * `isLocked`, it ignores touches, so that no second action overlaps a pending write.
 */
const Screen = ({
  header,
  footer,
  isScrollable = true,
  isLocked = false,
  contentStyle,
  children,
}) => {
  const paddingBottom = useBottomInset();

  return (
    <KeyboardSafeView style={[styles.screen, isLocked && styles.lockedScreen]}>
      {header}
      <View style={[styles.body, { paddingBottom }]}>
        {isScrollable ? <ScrollArea contentStyle={contentStyle}>{children}</ScrollArea> : children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  // "none" would disable the native view on iOS, which closes the keyboard.
  lockedScreen: { pointerEvents: 'box-only' },
  body: { flex: 1 },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});

export default Screen;
