import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme/theme';
import KeyboardSafeView from './KeyboardSafeView';
import ScrollArea from './ScrollArea';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`, scrolling content
 * and a pinned `footer`. A screen that brings its own list sets `isScrollable` to false.
 */
const Screen = ({ header, footer, isScrollable = true, contentStyle, children }) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardSafeView style={styles.screen}>
      {header}
      <View style={[styles.body, !hasTabBar && { paddingBottom: insets.bottom }]}>
        {isScrollable ? <ScrollArea contentStyle={contentStyle}>{children}</ScrollArea> : children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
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
