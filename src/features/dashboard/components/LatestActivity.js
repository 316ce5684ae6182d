import SectionHeader from '../../../components/SectionHeader';
import { formatTimeOrDate } from '../../../utils/dates';
import ActivityPanel from '../../activity/components/ActivityPanel';

const LatestActivity = ({ entries, today, onOpenCard, onSeeAll }) => (
  <>
    <SectionHeader title="Recent Activity" actionLabel="See all" onAction={onSeeAll} />
    <ActivityPanel
      entries={entries}
      formatTimestamp={(timestamp) => formatTimeOrDate(timestamp, today)}
      onOpenCard={onOpenCard}
    />
  </>
);

export default LatestActivity;
