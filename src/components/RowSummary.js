import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';

/**
 * Two lines of a list row: `title` beside `amount`, and `subtitle` beside `caption`. An amount or
 * caption that would leave too little width for the text before it moves to its own line.
 */
const RowSummary = ({ title, amount, amountColor, subtitle, caption, shouldWrapSubtitle }) => (
  <>
    <View style={styles.line}>
      <AppText variant="row" numberOfLines={1} style={styles.leadingText}>
        {title}
      </AppText>
      {amount && (
        <AppText variant="rowAmount" color={amountColor}>
          {amount}
        </AppText>
      )}
    </View>
    <View style={styles.line}>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={shouldWrapSubtitle ? undefined : 1}
        style={styles.leadingText}
      >
        {subtitle}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {caption}
      </AppText>
    </View>
  </>
);

const styles = StyleSheet.create({
  line: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  leadingText: { flexBasis: '40%', flexGrow: 1 },
});

export default RowSummary;
