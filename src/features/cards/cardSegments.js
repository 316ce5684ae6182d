import { Status } from './cardModel';

export const Segment = { All: 'All', ...Status, RecentActivity: 'Recent Activity' };

export function filterBySegment(cards, segment) {
  return segment === Segment.All ? cards : cards.filter((card) => card.status === segment);
}
