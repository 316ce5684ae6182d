import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchBox from '../../../components/SearchBox';
import SegmentedControl from '../../../components/SegmentedControl';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { spacing } from '../../../theme/theme';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { searchCards, sortCards } from '../cardSearch';
import { filterBySegment, formatSegmentSummary, Segment } from '../cardSegments';
import { selectCards } from '../cardSelectors';
import { calculateTotals } from '../cardTotals';
import CardList from '../components/CardList';
import EmptyCardsView from '../components/EmptyCardsView';
import SortButton, { DEFAULT_SORT_ORDER } from '../components/SortButton';

const SEGMENT_OPTIONS = Object.values(Segment).map((segment) => ({
  value: segment,
  label: segment,
}));

const CardBrowser = ({ initialSegment, onOpenCard }) => {
  const cards = useFocusedSelector(selectCards);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const [segment, setSegment] = useState(initialSegment);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);

  // Sorting comes first, so that a keystroke or a segment change does not repeat it.
  const sortedCards = useMemo(() => sortCards(cards, sortOrder), [cards, sortOrder]);
  const matchingCards = useMemo(() => searchCards(sortedCards, query), [sortedCards, query]);
  const totals = useMemo(() => calculateTotals(matchingCards), [matchingCards]);
  const visibleCards = useMemo(
    () => filterBySegment(matchingCards, segment),
    [matchingCards, segment],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Cards"
          subtitle={formatSegmentSummary(segment, totals, currencySymbol)}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
        <View style={styles.searchRow}>
          <SearchBox label="Search player or brand" onSearch={setQuery} />
          <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
        </View>
      </View>
      <CardList
        cards={visibleCards}
        scrollResetKey={`${segment} ${sortOrder} ${query}`}
        emptyView={<EmptyCardsView segment={segment} query={query} />}
        onOpenCard={onOpenCard}
      />
    </Screen>
  );
};

const CardsScreen = ({ navigation, route: { params } }) => {
  const openCard = useCallback(
    (cardId) => navigation.navigate('CardDetail', { cardId }),
    [navigation],
  );
  return (
    <CardBrowser
      key={params?.requestId}
      initialSegment={params?.segment ?? Segment.All}
      onOpenCard={openCard}
    />
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.stack, paddingBottom: spacing.stack, paddingHorizontal: spacing.gutter },
  searchRow: { flexDirection: 'row', gap: spacing.stack },
});

export default CardsScreen;
