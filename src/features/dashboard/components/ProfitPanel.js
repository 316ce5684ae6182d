import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, getProfitColor, radii, spacing, surfaces, textStyles } from '../../../theme/theme';
import { formatProfit } from '../../../utils/money';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import EmptyProfitChart from './EmptyProfitChart';
import ProfitChart from './ProfitChart';

const CHARACTER_WIDTH_EM = 0.58;

/** Returns the hero font size, reduced as far as needed for `text` to fit on one line. */
function useHeroFontSize(text) {
  const { width, fontScale } = useWindowDimensions();
  // The screen and the panel each have a gutter on both sides.
  const availableWidth = width - 4 * spacing.gutter;
  const fittingFontSize = availableWidth / (text.length * CHARACTER_WIDTH_EM * fontScale);
  return Math.min(textStyles.hero.fontSize, Math.floor(fittingFontSize));
}

/** The all-time Profit/Loss, which is a button, above the chart of `monthlyProfits`. */
const ProfitPanel = ({ totals, monthlyProfits, onPress }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const profitText = formatProfit(totals.profit, currencySymbol);
  const fontSize = useHeroFontSize(profitText);
  const hasRecentSales = monthlyProfits.some(({ saleCount }) => saleCount > 0);

  return (
    <View style={styles.panel}>
      <Touchable aria-label={`Profit/Loss, ${profitText}`} onPress={onPress} style={styles.hero}>
        <View style={styles.titleRow}>
          <AppText variant="overline" color={colors.textSecondary} style={styles.title}>
            Profit/Loss
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            All time
          </AppText>
          <Icon name="chevron-right" color={colors.placeholder} />
        </View>
        <AppText variant="hero" color={getProfitColor(totals.profit)} style={{ fontSize }}>
          {profitText}
        </AppText>
      </Touchable>
      <View style={styles.chart}>
        {hasRecentSales ? (
          <ProfitChart monthlyProfits={monthlyProfits} currencySymbol={currencySymbol} />
        ) : (
          <EmptyProfitChart monthlyProfits={monthlyProfits} hasOlderSales={totals.soldCount > 0} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { ...surfaces.panel, borderRadius: radii.dialog },
  hero: { paddingHorizontal: spacing.gutter, paddingTop: spacing.panel },
  titleRow: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.xxs },
  title: { flex: 1 },
  // This padding leaves each of the six columns 44 points in a 320-point window.
  chart: { padding: spacing.stack, paddingTop: spacing.xs },
});

export default ProfitPanel;
