import { memo } from 'react';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowSummary from '../../../components/RowSummary';
import { joinLabelParts } from '../../../utils/formatText';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { describeEntry } from '../activityText';
import { EVENT_APPEARANCE } from '../eventAppearance';

const ActivityRow = ({ event, card, timestampText, onOpenCard }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const { icon, color } = EVENT_APPEARANCE[event.type];
  const { description, amountText, amountColor, iconColor } = describeEntry(
    { event, card },
    currencySymbol,
  );
  const labelParts = [card.playerName, description, amountText, timestampText];

  return (
    <ListRow
      icon={icon}
      iconColor={iconColor ?? color}
      hasChevron={false}
      aria-label={joinLabelParts(labelParts)}
      onPress={() => onOpenCard(card.id)}
    >
      <RowSummary
        title={card.playerName}
        amount={amountText}
        amountColor={amountColor}
        subtitle={description}
        caption={timestampText}
      />
    </ListRow>
  );
};

export default memo(ActivityRow);
