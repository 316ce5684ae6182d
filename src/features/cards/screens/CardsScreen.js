import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchBox from '../../../components/SearchBox';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/theme';
import ActivityList from '../../activity/components/ActivityList';
import { Segment } from '../cardSegments';
import CardList from '../components/CardList';
import EmptyCardsView from '../components/EmptyCardsView';
import SortButton, { DEFAULT_SORT_ORDER } from '../components/SortButton';
import { useSegmentResults } from '../useSegmentResults';

const SEGMENT_OPTIONS = Object.values(Segment).map((segment) => ({
  value: segment,
  label: segment,
}));

const CardBrowser = ({ initialSegment, onOpenCard }) => {
  const [segment, setSegment] = useState(initialSegment);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const { summary, cards, entries, prepareSearch } = useSegmentResults({
    segment,
    query,
    sortOrder,
  });

  const isActivityShown = segment === Segment.RecentActivity;
  const listProps = {
    scrollResetKey: `${segment} ${sortOrder} ${query}`,
    emptyView: <EmptyCardsView segment={segment} query={query} />,
    onOpenCard,
  };

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Cards" subtitle={summary} />}>
      <View style={styles.controls}>
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
        <View style={styles.searchRow}>
          <SearchBox label="Search player or brand" onFocus={prepareSearch} onSearch={setQuery} />
          {!isActivityShown && <SortButton sortOrder={sortOrder} onChange={setSortOrder} />}
        </View>
      </View>
      {isActivityShown ? (
        <ActivityList entries={entries} {...listProps} />
      ) : (
        <CardList cards={cards} {...listProps} />
      )}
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
