import { useSelector } from 'react-redux';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import ListSheet from '../../../components/ListSheet';
import SectionHeader from '../../../components/SectionHeader';
import SlideIn from '../../../components/SlideIn';
import TextButton from '../../../components/TextButton';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useThrottledPress } from '../../../hooks/useThrottledPress';
import { useCommit } from '../../../store/useCommit';
import { formatCount } from '../../../utils/formatText';
import { formatAmount } from '../../../utils/money';
import { deleteCard } from '../../cards/cardsSlice';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { selectBulkBatch } from '../bulkBatchSlice';
import BatchEntryRow from './BatchEntryRow';

const RECENT_ENTRY_COUNT = 3;
const NO_LOT_HINT = 'Paid one price for many cards? Set a lot price first and they share it.';
const LOT_HINT = "Leave a card's price blank and it takes an even share of the lot.";

function formatLotCaption({ price, members }, currencySymbol) {
  const priceText = formatAmount(price, currencySymbol);
  return members.length === 0
    ? `${priceText} to share`
    : `${priceText} across ${formatCount(members.length, 'card')}`;
}

/** The newest entries of the batch, and a sheet with all of them. Each entry can be undone. */
const BatchEntries = () => {
  const { cardIds, lot } = useSelector(selectBulkBatch);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const { commitAction, isPending } = useCommit();
  const { showSuccess } = useToast();
  const allEntriesSheet = useDisclosure();

  // The next entry moves under the finger, so all rows share one throttle.
  const undoEntry = useThrottledPress(async (card) => {
    if (await commitAction(deleteCard(card.id))) {
      showSuccess(`Removed ${card.playerName}`);
    }
  });

  const newestFirstIds = [...cardIds].reverse();
  const lotCaption = lot && formatLotCaption(lot, currencySymbol);

  return (
    <>
      <SectionHeader title="Last added" caption={lotCaption} />
      <ListPanel>
        {cardIds.length === 0 && (
          <ListRow
            icon="card-multiple-outline"
            title="Nothing added yet"
            subtitle={lot ? LOT_HINT : NO_LOT_HINT}
          />
        )}
        {newestFirstIds.slice(0, RECENT_ENTRY_COUNT).map((cardId) => (
          <SlideIn key={cardId}>
            <BatchEntryRow cardId={cardId} isUndoDisabled={isPending} onUndo={undoEntry} />
          </SlideIn>
        ))}
        {cardIds.length > RECENT_ENTRY_COUNT && (
          <TextButton label="Show all" onPress={allEntriesSheet.open} />
        )}
      </ListPanel>
      <ListSheet
        isVisible={allEntriesSheet.isVisible}
        title={`${formatCount(cardIds.length, 'card')} added`}
        subtitle={lotCaption}
        data={newestFirstIds}
        keyExtractor={(cardId) => cardId}
        renderItem={({ item }) => (
          <BatchEntryRow cardId={item} isUndoDisabled={isPending} onUndo={undoEntry} />
        )}
        onClose={allEntriesSheet.close}
      />
    </>
  );
};

export default BatchEntries;
