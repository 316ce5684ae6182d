import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useToday } from '../../../hooks/useToday';
import { openCardsTab } from '../../../navigation/openCardsTab';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { formatCount, formatInteger, joinParts } from '../../../utils/formatText';
import { Segment } from '../../cards/cardSegments';
import InventoryCountTile from '../components/InventoryCountTile';
import InventoryValueTile from '../components/InventoryValueTile';
import LatestActivity from '../components/LatestActivity';
import ProfitPanel from '../components/ProfitPanel';
import TotalsGrid from '../components/TotalsGrid';
import WelcomePanel from '../components/WelcomePanel';
import { selectDashboard } from '../dashboardSelectors';

const DashboardScreen = ({ navigation }) => {
  const today = useToday();
  const { totals, monthlyProfits, newestUnsoldCards, latestEntries } = useFocusedSelector((state) =>
    selectDashboard(state, today),
  );
  const hasCards = totals.cardCount > 0;
  const subtitle = hasCards
    ? joinParts([formatCount(totals.cardCount, 'card'), `${formatInteger(totals.soldCount)} sold`])
    : 'Welcome to FlipSleeve';

  const openSegment = (segment) => openCardsTab(navigation, segment);
  const openInventory = () => openSegment(Segment.Inventory);

  return (
    <Screen header={<ScreenHeader title="Dashboard" subtitle={subtitle} />}>
      {hasCards ? (
        <ProfitPanel
          totals={totals}
          monthlyProfits={monthlyProfits}
          onPress={() => openSegment(Segment.Sold)}
        />
      ) : (
        <WelcomePanel
          onAddCard={() => navigation.navigate('Add')}
          onImport={() => navigation.navigate('ImportCsv')}
        />
      )}
      <TotalsGrid totals={totals} onOpenSegment={openSegment} />
      {hasCards && (
        <InventoryCountTile totals={totals} cards={newestUnsoldCards} onPress={openInventory} />
      )}
      <InventoryValueTile inventoryValue={totals.inventoryValue} onPress={openInventory} />
      {hasCards && (
        <LatestActivity
          entries={latestEntries}
          today={today}
          onOpenCard={(cardId) => navigation.navigate('CardDetail', { cardId })}
          onSeeAll={() => openSegment(Segment.RecentActivity)}
        />
      )}
    </Screen>
  );
};

export default DashboardScreen;
