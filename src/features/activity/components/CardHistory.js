import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { formatDate } from '../../../utils/dates';
import { EVENT_APPEARANCE } from '../eventAppearance';

const CardHistory = ({ events }) => (
  <>
    <SectionHeader title="History" />
    <ListPanel>
      {[...events].reverse().map(({ id, type, at }) => {
        const { label, icon, color } = EVENT_APPEARANCE[type];
        return (
          <ListRow key={id} icon={icon} iconColor={color} title={label} subtitle={formatDate(at)} />
        );
      })}
    </ListPanel>
  </>
);

export default CardHistory;
