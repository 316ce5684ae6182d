import Badge from '../../../components/Badge';
import { colors } from '../../../theme/theme';
import { Status } from '../cardModel';

const STATUS_APPEARANCE = {
  [Status.Inventory]: { icon: 'archive-outline', color: colors.info },
  [Status.Listed]: { icon: 'tag-outline', color: colors.accent },
  [Status.Sold]: { icon: 'check', color: colors.gain },
};

const StatusBadge = ({ status }) => <Badge label={status} {...STATUS_APPEARANCE[status]} />;

export default StatusBadge;
