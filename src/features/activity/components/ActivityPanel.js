import ListPanel from '../../../components/ListPanel';
import ActivityRow from './ActivityRow';

/** A panel with one row per ActivityEntry. `formatTimestamp` formats the time of its event. */
const ActivityPanel = ({ entries, formatTimestamp, onOpenCard }) => (
  <ListPanel>
    {entries.map(({ event, card }) => (
      <ActivityRow
        key={event.id}
        event={event}
        card={card}
        timestampText={formatTimestamp(event.at)}
        onOpenCard={onOpenCard}
      />
    ))}
  </ListPanel>
);

export default ActivityPanel;
