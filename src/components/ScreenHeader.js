import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A tab's large title, or with `onBack` a back button and a smaller one. `children` are actions. */
const ScreenHeader = ({ title, subtitle, onBack, isCompact = Boolean(onBack), children }) => (
  <View style={[styles.header, isCompact && styles.compactHeader]}>
    {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
    <View style={styles.texts}>
      {title && (
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </AppText>
      )}
      {subtitle && (
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.stack,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  compactHeader: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
  texts: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default ScreenHeader;
