import KeyValueRow from '../../../components/KeyValueRow';
import Panel from '../../../components/Panel';
import { formatDate } from '../../../utils/dates';
import { CONDITION_LABELS } from '../cardModel';
import { formatDaysHeld, getSportName } from '../cardText';

const CardAttributes = ({ card }) => (
  <Panel>
    <KeyValueRow label="Sport" value={getSportName(card)} />
    <KeyValueRow label="Condition" value={CONDITION_LABELS[card.condition]} />
    {card.gradeLabel !== '' && <KeyValueRow label="Grade" value={card.gradeLabel} />}
    <KeyValueRow label="Purchased" value={formatDate(card.purchaseDate)} />
    {card.sale && <KeyValueRow label="Held" value={formatDaysHeld(card)} />}
  </Panel>
);

export default CardAttributes;
