import ListPanel from '../../../components/ListPanel';
import SectionHeader from '../../../components/SectionHeader';
import { formatTimeOrDate } from '../../../utils/dates';
import ActivityRow from '../../activity/components/ActivityRow';

const LatestActivity = ({ entries, today, onOpenCard, onSeeAll }) => (
  <>
    <SectionHeader title="Recent Activity" actionLabel="See all" onAction={onSeeAll} />
    <ListPanel>
      {entries.map(({ event, card }) => (
        <ActivityRow
          key={event.id}
          event={event}
          card={card}
          timestampText={formatTimeOrDate(event.at, today)}
          onOpenCard={onOpenCard}
        />
      ))}
    </ListPanel>
  </>
);

export default LatestActivity;
