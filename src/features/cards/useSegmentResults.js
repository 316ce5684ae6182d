import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { selectCurrencySymbol } from '../settings/settingsSlice';
import { getSearchKeys } from './cardSearch';
import { Segment } from './cardSegments';
import { selectCards, selectTotals } from './cardSelectors';
import { sortCards } from './cardSorting';
import { getSegmentResults } from './segmentResults';

export function useSegmentResults({ segment, query, sortOrder }) {
  const cards = useFocusedSelector(selectCards);
  const totals = useFocusedSelector(selectTotals);
  const currencySymbol = useSelector(selectCurrencySymbol);

  // Sorting comes first, so that a keystroke or a segment change does not repeat it.
  const sortedCards = useMemo(() => sortCards(cards, sortOrder), [cards, sortOrder]);

  const results = useMemo(
    () => getSegmentResults({ cards, sortedCards, totals, segment, query, currencySymbol }),
    [cards, sortedCards, totals, segment, query, currencySymbol],
  );

  // Called when the search box gains focus, so that the first keystroke finds the keys memoized.
  const prepareSearch = () =>
    getSearchKeys(segment === Segment.RecentActivity ? cards : sortedCards);
  return { ...results, prepareSearch };
}
