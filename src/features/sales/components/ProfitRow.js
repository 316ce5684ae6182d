import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { colors, getProfitColor, spacing, textStyles } from '../../../theme/theme';
import { formatPercent, formatProfit } from '../../../utils/money';

const MAX_TITLE_LENGTH = '+$999.99'.length;

/** The result of a sale. `profit` is null while unknown, and `roi` also for a card that cost 0. */
const ProfitRow = ({ profit, roi, currencySymbol }) => {
  const label = Number(profit) < 0 ? 'Loss' : 'Profit';
  const profitText = formatProfit(profit, currencySymbol);
  const roiText = `${formatPercent(roi)} ROI`;

  return (
    <View accessible aria-label={`${label}, ${profitText}, ${roiText}`} style={styles.row}>
      <AppText variant="row" style={styles.label}>
        {label}
      </AppText>
      {profit !== null && <Badge label={roiText} color={getProfitColor(roi)} />}
      <AppText
        variant={profitText.length > MAX_TITLE_LENGTH ? 'value' : 'title'}
        color={profit === null ? colors.placeholder : getProfitColor(profit)}
        style={styles.profit}
      >
        {profitText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  label: { flexGrow: 1 },
  profit: { fontVariant: ['tabular-nums'], lineHeight: textStyles.title.lineHeight },
});

export default ProfitRow;
