import truncate from 'lodash/truncate';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';

const DeleteCardButton = ({ card, onConfirm }) => {
  const dialog = useDisclosure();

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
        onConfirm={onConfirm}
        onClose={dialog.close}
      />
    </>
  );
};

export default DeleteCardButton;
