import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, getProfitColor, spacing, surfaces } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatText';
import { formatProfit } from '../../../utils/money';
import { MONTH_COUNT } from '../monthlyProfits';

/**
 * A month's profit and sale count. Two spacers share the free width in proportion to `columnIndex`,
 * which keeps text of any length above its column and inside the panel.
 */
const MonthTooltip = ({ monthlyProfit: { profit, saleCount }, columnIndex, currencySymbol }) => (
  <View style={styles.row}>
    <View style={{ flexGrow: columnIndex }} />
    <View style={styles.tooltip}>
      <AppText variant="caption" color={colors.textSecondary}>
        <AppText variant="segment" color={getProfitColor(profit)}>
          {formatProfit(profit, currencySymbol)}
        </AppText>
        {` · ${saleCount === 0 ? 'no sales' : formatCount(saleCount, 'sale')}`}
      </AppText>
    </View>
    <View style={{ flexGrow: MONTH_COUNT - 1 - columnIndex }} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tooltip: {
    ...surfaces.input,
    borderColor: colors.borderStrong,
    flexShrink: 1,
    paddingHorizontal: spacing.stack,
    paddingVertical: 3,
  },
});

export default MonthTooltip;
