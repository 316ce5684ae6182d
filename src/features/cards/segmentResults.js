import { formatActivitySummary } from '../activity/activityText';
import { findRecentActivity } from '../activity/recentActivity';
import { searchCards } from './cardSearch';
import { filterBySegment, Segment } from './cardSegments';
import { calculateTotals } from './cardTotals';
import { formatSegmentSummary } from './segmentText';

/**
 * Returns the header `summary` of `segment` with its `cards`, or `entries` for Recent Activity.
 * `cards`, `sortedCards` and `totals` describe the whole collection.
 */
export function getSegmentResults({ cards, sortedCards, totals, segment, query, currencySymbol }) {
  if (segment === Segment.RecentActivity) {
    const entries = findRecentActivity(searchCards(cards, query));
    return { entries, summary: formatActivitySummary(entries.length) };
  }
  const matchingCards = searchCards(sortedCards, query);
  const matchingTotals =
    matchingCards.length === cards.length ? totals : calculateTotals(matchingCards);
  return {
    cards: filterBySegment(matchingCards, segment),
    summary: formatSegmentSummary(segment, matchingTotals, currencySymbol),
  };
}
