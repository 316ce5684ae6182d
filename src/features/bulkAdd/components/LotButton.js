import Chip from '../../../components/Chip';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Sheet from '../../../components/Sheet';
import { useToast } from '../../../components/ToastContext';
import { useActionAfterClose } from '../../../hooks/useActionAfterClose';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCommit } from '../../../store/useCommit';
import { formatAmount } from '../../../utils/money';
import { finishLot } from '../bulkBatchSlice';
import { FINISH_LOT_PROMPT } from '../exitPrompt';
import { getUnassignedWarning } from '../lotText';
import LotPriceForm from './LotPriceForm';

/** Shows the price of `lot`, which may be null, and opens the sheet that sets or finishes it. */
const LotButton = ({ lot, currencySymbol }) => {
  const sheet = useDisclosure();
  const warningDialog = useDisclosure();
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheet.close);
  const { commitAction } = useCommit();
  const { showSuccess } = useToast();
  const unassignedWarning = lot && getUnassignedWarning(lot, currencySymbol);

  async function commitFinish() {
    if (await commitAction(finishLot())) {
      showSuccess('Lot finished');
    }
  }

  return (
    <>
      <Chip
        icon="package-variant-closed"
        label={lot ? `Lot ${formatAmount(lot.price, currencySymbol)}` : 'Lot price'}
        isActive={lot !== null}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} onHidden={runPendingAction}>
        <LotPriceForm
          lot={lot}
          currencySymbol={currencySymbol}
          onFinishLot={() => closeWithAction(unassignedWarning ? warningDialog.open : commitFinish)}
          onClose={sheet.close}
        />
      </Sheet>
      <ConfirmDialog
        {...FINISH_LOT_PROMPT}
        isVisible={warningDialog.isVisible}
        message={unassignedWarning}
        onConfirm={commitFinish}
        onClose={warningDialog.close}
      />
    </>
  );
};

export default LotButton;
