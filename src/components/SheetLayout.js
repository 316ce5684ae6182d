import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import ScrollArea from './ScrollArea';

/** The content of a Sheet: a fixed header, scrolling `children` and a pinned `footer`. */
const SheetLayout = ({ title, subtitle, leading, footer, isScrollable = true, children }) => (
  <>
    <View style={styles.header}>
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
    {isScrollable ? (
      <ScrollArea style={styles.body} contentStyle={styles.content}>
        {children}
      </ScrollArea>
    ) : (
      children
    )}
    <View style={styles.footer}>{footer}</View>
  </>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  texts: { flex: 1 },
  body: { flexGrow: 0 },
  content: { paddingBottom: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});

export default SheetLayout;
