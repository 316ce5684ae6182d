import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import MessageView from '../../../components/MessageView';
import Panel from '../../../components/Panel';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { openCardsTab } from '../../../navigation/openCardsTab';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { getProfitColor } from '../../../theme/theme';
import { formatAmount, formatPercent, formatProfit } from '../../../utils/money';
import { formatCount, formatInteger, joinParts } from '../../../utils/text';
import { Segment } from '../../cards/cardSegments';
import { selectTotals } from '../../cards/cardSelectors';
import { selectCurrencySymbol } from '../../settings/settingsSlice';

const DashboardScreen = ({ navigation }) => {
  const totals = useFocusedSelector(selectTotals);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const hasCards = totals.cardCount > 0;
  const subtitle = hasCards
    ? joinParts([formatCount(totals.cardCount, 'card'), `${formatInteger(totals.soldCount)} sold`])
    : 'Welcome to FlipSleeve';

  const openAllCards = () => openCardsTab(navigation, Segment.All);
  const openSoldCards = () => openCardsTab(navigation, Segment.Sold);
  const openInventory = () => openCardsTab(navigation, Segment.Inventory);

  return (
    <Screen header={<ScreenHeader title="Dashboard" subtitle={subtitle} />}>
      {!hasCards && (
        <Panel>
          <MessageView
            title="Know what every flip made"
            message="Log what you paid. See your profit after fees before you sell."
          >
            <Button
              label="Add your first card"
              icon="plus"
              onPress={() => navigation.navigate('Add')}
            />
          </MessageView>
        </Panel>
      )}
      <TileRow>
        <StatTile
          label="Total Investment"
          value={formatAmount(totals.totalInvestment, currencySymbol)}
          onPress={openAllCards}
        />
        <StatTile
          label="Revenue"
          value={formatAmount(totals.revenue, currencySymbol)}
          onPress={openSoldCards}
        />
      </TileRow>
      <TileRow>
        <StatTile
          label="Profit/Loss"
          value={formatProfit(totals.profit, currencySymbol)}
          valueColor={getProfitColor(totals.profit)}
          onPress={openSoldCards}
        />
        <StatTile
          label="ROI %"
          value={formatPercent(totals.roi)}
          valueColor={getProfitColor(totals.roi)}
          onPress={openSoldCards}
        />
      </TileRow>
      <TileRow>
        <StatTile
          label="Avg Profit per Sold Card"
          value={formatProfit(totals.averageProfit, currencySymbol)}
          valueColor={getProfitColor(totals.averageProfit)}
          onPress={openSoldCards}
        />
        <StatTile
          label="Inventory Count"
          value={formatInteger(totals.inventoryCount)}
          onPress={openInventory}
        />
      </TileRow>
      <ListPanel>
        <ListRow
          icon="archive-outline"
          title="Inventory Value"
          subtitle="What your unsold cards cost"
          trailing={
            <AppText variant="value">{formatAmount(totals.inventoryValue, currencySymbol)}</AppText>
          }
          aria-label={`Inventory Value, ${formatAmount(totals.inventoryValue, currencySymbol)}`}
          hasChevron={false}
          onPress={openInventory}
        />
      </ListPanel>
    </Screen>
  );
};

export default DashboardScreen;
