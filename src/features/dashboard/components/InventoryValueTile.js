import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { colors, spacing } from '../../../theme/theme';
import { formatAmount } from '../../../utils/money';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import WideTile from './WideTile';

const InventoryValueTile = ({ inventoryValue, onPress }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const valueText = formatAmount(inventoryValue, currencySymbol);

  return (
    <WideTile aria-label={`Inventory Value, ${valueText}`} onPress={onPress}>
      <IconTile icon="archive-outline" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="row">Inventory Value</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            What your unsold cards cost
          </AppText>
        </View>
        <AppText variant="value">{valueText}</AppText>
      </View>
    </WideTile>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'space-between',
  },
  texts: { flexShrink: 1 },
});

export default InventoryValueTile;
