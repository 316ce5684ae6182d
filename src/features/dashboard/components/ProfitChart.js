import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/theme';
import { calculateChartLayout } from '../chartLayout';
import MonthColumn, { PLOT_MARGIN_TOP } from './MonthColumn';
import MonthTooltip from './MonthTooltip';

/** Returns the index of `pressedMonth` or, if it is not in the chart, of the last month with a sale. */
function getSelectedIndex(monthlyProfits, pressedMonth) {
  const pressedIndex = monthlyProfits.findIndex(({ month }) => month === pressedMonth);
  return pressedIndex === -1
    ? monthlyProfits.findLastIndex(({ saleCount }) => saleCount > 0)
    : pressedIndex;
}

/** One bar per month and the amount of the selected one. At least one month must have a sale. */
const ProfitChart = ({ monthlyProfits, currencySymbol }) => {
  const [pressedMonth, setPressedMonth] = useState(null);
  const selectedIndex = getSelectedIndex(monthlyProfits, pressedMonth);
  const { baselineTop, bars } = calculateChartLayout(monthlyProfits.map(({ profit }) => profit));

  return (
    <>
      <MonthTooltip
        monthlyProfit={monthlyProfits[selectedIndex]}
        columnIndex={selectedIndex}
        currencySymbol={currencySymbol}
      />
      <View style={styles.columns}>
        <View style={[styles.baseline, { top: PLOT_MARGIN_TOP + baselineTop }]} />
        {monthlyProfits.map((monthlyProfit, index) => (
          <MonthColumn
            key={monthlyProfit.month}
            monthlyProfit={monthlyProfit}
            bar={bars[index]}
            currencySymbol={currencySymbol}
            isSelected={index === selectedIndex}
            onPress={() => setPressedMonth(monthlyProfit.month)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  baseline: {
    backgroundColor: colors.border,
    height: 1,
    left: spacing.xs,
    position: 'absolute',
    right: spacing.xs,
  },
});

export default ProfitChart;
