import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useIsVeryNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { addOpacity, colors, spacing, surfaces } from '../../../theme/theme';
import { COMMON_CURRENCIES } from '../currencySymbols';

const CurrencyTile = ({ symbol, name, isSelected, isWide, onSelect }) => (
  <Touchable
    role="radio"
    aria-label={`${name}, ${symbol}`}
    aria-checked={isSelected}
    onPress={() => onSelect(symbol)}
    style={[styles.tile, isWide && styles.wideTile, isSelected && styles.selectedTile]}
  >
    <AppText variant="heading" color={isSelected ? colors.accent : colors.text}>
      {symbol}
    </AppText>
    <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
      {name}
    </AppText>
  </Touchable>
);

/** The common currency symbols as radio buttons, three or four to a row. */
const CurrencyGrid = ({ selectedSymbol, onSelect }) => {
  const isVeryNarrow = useIsVeryNarrowWindow();
  return (
    <View role="radiogroup" aria-label="Common symbols" style={styles.grid}>
      {COMMON_CURRENCIES.map((currency) => (
        <CurrencyTile
          key={currency.symbol}
          {...currency}
          isSelected={currency.symbol === selectedSymbol}
          isWide={isVeryNarrow}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    ...surfaces.input,
    alignItems: 'center',
    flexBasis: '20%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
  },
  wideTile: { flexBasis: '30%' },
  selectedTile: { backgroundColor: addOpacity(colors.accent), borderColor: colors.accent },
});

export default CurrencyGrid;
