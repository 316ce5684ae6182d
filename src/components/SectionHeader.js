import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import TextButton from './TextButton';

/** An overline above a panel, with an optional `caption` or text button on the right. */
const SectionHeader = ({ title, caption, actionLabel, onAction }) => (
  <View style={[styles.header, actionLabel && styles.headerWithAction]}>
    <AppText role="heading" variant="overline" color={colors.textSecondary}>
      {title}
    </AppText>
    {Boolean(caption) && (
      <AppText variant="caption" color={colors.textSecondary}>
        {caption}
      </AppText>
    )}
    {actionLabel && <TextButton label={actionLabel} onPress={onAction} />}
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  // The button's touch target extends into the gaps above and below the header.
  headerWithAction: { marginBottom: -spacing.stack, marginTop: -spacing.xs },
});

export default SectionHeader;
