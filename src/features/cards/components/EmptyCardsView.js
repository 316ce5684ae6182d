import MessageView from '../../../components/MessageView';
import { colors } from '../../../theme/theme';
import { Segment } from '../cardSegments';

const EMPTY_MESSAGES = {
  [Segment.All]: 'Tap Add to log a card you bought.',
  [Segment.Inventory]: "Cards you own and haven't listed show up here. Tap Add to log one.",
  [Segment.Listed]: 'Open a card and tap Mark Listed when you put it up for sale.',
  [Segment.Sold]: 'Open a card and tap Sell to see what it made after fees.',
  [Segment.RecentActivity]: 'Cards you add, list and sell show up here. Tap Add to log one.',
};

const EmptyCardsView = ({ segment, query }) =>
  query.trim() === '' ? (
    <MessageView
      title={segment === Segment.RecentActivity ? 'No activity yet.' : 'No cards here yet.'}
      message={EMPTY_MESSAGES[segment]}
    />
  ) : (
    <MessageView
      icon="magnify"
      iconColor={colors.textSecondary}
      title="No matches"
      message={`No player or brand here matches "${query.trim()}". Check the spelling or try another filter.`}
    />
  );

export default EmptyCardsView;
