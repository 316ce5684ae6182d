import { useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import { useIsNarrowWindow, useIsVeryNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { joinParts } from '../../../utils/formatText';
import { formatAmount } from '../../../utils/money';
import { formatYearAndBrand } from '../../cards/cardText';
import { useCard } from '../../cards/useCard';
import CardThumbnail from '../../photos/components/CardThumbnail';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { selectHasLotShare } from '../bulkAddSelectors';

const BatchEntryRow = ({ cardId, isUndoDisabled, onUndo }) => {
  const card = useCard(cardId);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const hasLotShare = useSelector((state) => selectHasLotShare(state, cardId));
  const isNarrow = useIsNarrowWindow();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const priceText =
    formatAmount(card.purchasePrice, currencySymbol) + (hasLotShare ? ' share' : '');

  return (
    <ListRow
      leading={!isVeryNarrow && <CardThumbnail card={card} width={34} />}
      title={card.playerName}
      // The price comes first, so that truncation never reaches it.
      subtitle={joinParts([priceText, formatYearAndBrand(card)])}
      numberOfLines={1}
      trailing={
        <Chip
          icon={isNarrow ? undefined : 'undo'}
          label="Undo"
          aria-label={`Undo ${card.playerName}`}
          disabled={isUndoDisabled}
          onPress={() => onUndo(card)}
        />
      }
    />
  );
};

export default BatchEntryRow;
