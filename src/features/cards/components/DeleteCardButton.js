import truncate from 'lodash/truncate';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCommit } from '../../../store/useCommit';
import { deleteCard } from '../cardsSlice';

const DeleteCardButton = ({ card, onDeleted }) => {
  const dialog = useDisclosure();
  const { commitAction } = useCommit();
  const { showSuccess } = useToast();

  async function commitDeletion() {
    if (await commitAction(deleteCard(card.id))) {
      onDeleted();
      showSuccess('Card deleted');
    }
  }

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete card" onPress={dialog.open} />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        icon="trash-can-outline"
        title={`Delete ${truncate(card.playerName, { omission: '…' })}?`}
        message={
          card.sale
            ? "This removes the card, its sale, its history and its photo, so your totals will change. It can't be undone."
            : "This removes the card, its history and its photo. It can't be undone."
        }
        confirmLabel="Delete"
        onConfirm={commitDeletion}
        onClose={dialog.close}
      />
    </>
  );
};

export default DeleteCardButton;
