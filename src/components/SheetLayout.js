import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import ScrollArea from './ScrollArea';

const SheetHeader = ({ title, subtitle, leading, style }) => (
  <View style={[styles.header, style]}>
    {leading}
    <View style={styles.texts}>
      <AppText role="heading" variant="heading" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      )}
    </View>
  </View>
);

/**
 * The content of a Sheet: a header with `title`, `subtitle` and `leading`, scrolling `children` and
 * a pinned `footer`.
 */
const SheetLayout = ({ footer, isScrollable = true, children, ...headerProps }) => {
  // In such a window, a pinned header can leave no height for the focused field above the keyboard.
  const shouldScrollHeader = useIsNarrowWindow() && isScrollable;

  return (
    <>
      {!shouldScrollHeader && <SheetHeader {...headerProps} style={styles.pinnedHeader} />}
      {isScrollable ? (
        <ScrollArea
          style={[styles.body, shouldScrollHeader && styles.topInset]}
          contentStyle={styles.content}
        >
          {shouldScrollHeader && <SheetHeader {...headerProps} style={styles.topInset} />}
          {children}
        </ScrollArea>
      ) : (
        children
      )}
      <View style={styles.footer}>{footer}</View>
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
  pinnedHeader: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  topInset: { marginTop: spacing.sm },
  texts: { flex: 1 },
  body: { flexGrow: 0 },
  content: { paddingBottom: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});

export default SheetLayout;
