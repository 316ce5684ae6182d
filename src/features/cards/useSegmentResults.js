import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { formatActivitySummary } from '../activity/activityText';
import { findRecentActivity } from '../activity/recentActivity';
import { selectCurrencySymbol } from '../settings/settingsSlice';
import { searchCards } from './cardSearch';
import { filterBySegment, Segment } from './cardSegments';
import { selectCards } from './cardSelectors';
import { sortCards } from './cardSorting';
import { calculateTotals } from './cardTotals';
import { formatSegmentSummary } from './segmentText';

function getActivityResults(matchingCards) {
  const entries = findRecentActivity(matchingCards);
  return { entries, summary: formatActivitySummary(entries.length) };
}

function getCardResults(matchingCards, segment, currencySymbol) {
  return {
    cards: filterBySegment(matchingCards, segment),
    summary: formatSegmentSummary(segment, calculateTotals(matchingCards), currencySymbol),
  };
}

/** Returns the header `summary` of `segment` with its `cards`, or `entries` for Recent Activity. */
export function useSegmentResults({ segment, query, sortOrder }) {
  const cards = useFocusedSelector(selectCards);
  const currencySymbol = useSelector(selectCurrencySymbol);

  // Sorting comes first, so that a keystroke or a segment change does not repeat it.
  const sortedCards = useMemo(() => sortCards(cards, sortOrder), [cards, sortOrder]);

  return useMemo(
    () =>
      segment === Segment.RecentActivity
        ? getActivityResults(searchCards(cards, query))
        : getCardResults(searchCards(sortedCards, query), segment, currencySymbol),
    [cards, sortedCards, segment, query, currencySymbol],
  );
}
