import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCommit } from '../../../store/useCommit';
import { getStatusBeforeSale } from '../../cards/cardOperations';
import { revertSale } from '../../cards/cardsSlice';

/** The Undo sale and Edit sale buttons of a sold `card`. */
const SaleActions = ({ card, onEdit }) => {
  const undoDialog = useDisclosure();
  const { commitAction, isPending } = useCommit();
  const { showSuccess } = useToast();

  async function commitReversal() {
    if (await commitAction(revertSale(card.id))) {
      showSuccess('Sale undone');
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Undo sale"
          icon="undo"
          variant="secondary"
          isBusy={isPending}
          onPress={undoDialog.open}
        />
        <Button
          label="Edit sale"
          icon="pencil-outline"
          variant="secondary"
          isDisabled={isPending}
          onPress={onEdit}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={undoDialog.isVisible}
        icon="undo"
        title="Undo this sale?"
        message={`This deletes the sale and moves the card back to ${getStatusBeforeSale(card)}, so your totals will change.`}
        cancelLabel="Keep Sale"
        confirmLabel="Undo Sale"
        onConfirm={commitReversal}
        onClose={undoDialog.close}
      />
    </>
  );
};

export default SaleActions;
