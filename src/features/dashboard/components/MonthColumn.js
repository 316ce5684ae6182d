import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/Touchable';
import { addOpacity, colors, getProfitColor, radii, spacing } from '../../../theme/theme';
import { formatMonth } from '../../../utils/dates';
import { formatCount, joinLabelParts } from '../../../utils/formatText';
import { formatProfit } from '../../../utils/money';
import { PLOT_HEIGHT } from '../chartLayout';
import MonthLabel from './MonthLabel';

export const PLOT_MARGIN_TOP = spacing.sm;

// At this opacity the loss colour keeps a 3:1 contrast with the panel.
const UNSELECTED_OPACITY = 0.65;

/** A month's `bar` ({ top, height }) and name. When selected, a line joins it to the tooltip. */
const MonthColumn = ({ monthlyProfit, bar, currencySymbol, isSelected, onPress }) => {
  const { month, profit, saleCount } = monthlyProfit;
  const color = Number(profit) === 0 ? colors.borderStrong : getProfitColor(profit);
  const backgroundColor = isSelected ? color : addOpacity(color, UNSELECTED_OPACITY);
  const cornerStyle = Number(profit) < 0 ? styles.lossCorners : styles.gainCorners;
  const labelParts = [
    formatMonth(month),
    formatProfit(profit, currencySymbol),
    formatCount(saleCount, 'sale'),
  ];

  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      {isSelected && <View style={[styles.leaderLine, { height: PLOT_MARGIN_TOP + bar.top }]} />}
      <View style={styles.plot}>
        <View style={[styles.bar, cornerStyle, bar, { backgroundColor }]} />
      </View>
      <MonthLabel month={month} isSelected={isSelected} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1 },
  leaderLine: { backgroundColor: colors.borderStrong, left: '50%', position: 'absolute', width: 1 },
  plot: { height: PLOT_HEIGHT, marginTop: PLOT_MARGIN_TOP },
  bar: { left: '16%', position: 'absolute', right: '16%' },
  gainCorners: { borderTopLeftRadius: radii.thumbnail, borderTopRightRadius: radii.thumbnail },
  lossCorners: {
    borderBottomLeftRadius: radii.thumbnail,
    borderBottomRightRadius: radii.thumbnail,
  },
});

export default MonthColumn;
