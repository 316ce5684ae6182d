import Button from '../../../components/Button';
import { useToast } from '../../../components/ToastContext';
import { useCommit } from '../../../store/useCommit';
import { Status } from '../cardModel';
import { listCard, unlistCard } from '../cardsSlice';

const TRANSITIONS = {
  [Status.Inventory]: {
    label: 'Mark Listed',
    createAction: listCard,
    successTitle: 'Marked as listed',
  },
  [Status.Listed]: {
    label: 'Back to Inventory',
    createAction: unlistCard,
    successTitle: 'Moved to inventory',
  },
};

/** Moves an unsold `card` between Inventory and Listed. */
const ListingButton = ({ card }) => {
  const { commitAction, isPending } = useCommit();
  const { showSuccess } = useToast();
  const { label, createAction, successTitle } = TRANSITIONS[card.status];

  async function commitTransition() {
    if (await commitAction(createAction(card.id))) {
      showSuccess(successTitle);
    }
  }

  return (
    <Button label={label} variant="secondary" isDisabled={isPending} onPress={commitTransition} />
  );
};

export default ListingButton;
