import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, spacing } from '../../../theme/theme';
import { PLOT_HEIGHT } from '../chartLayout';
import MonthLabel from './MonthLabel';

/** The chart's month axis below a message, for `monthlyProfits` without a sale. */
const EmptyProfitChart = ({ monthlyProfits, hasOlderSales }) => (
  <>
    <View style={styles.plot}>
      <AppText variant="row" align="center">
        {hasOlderSales ? 'No sales in the last six months' : 'No sales yet'}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        Open a card and tap Sell to chart your profit.
      </AppText>
    </View>
    <View aria-hidden style={styles.axis}>
      {monthlyProfits.map(({ month }) => (
        <MonthLabel key={month} month={month} />
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  plot: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    minHeight: PLOT_HEIGHT,
    paddingVertical: spacing.sm,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-around' },
});

export default EmptyProfitChart;
