import Chip from '../../../components/Chip';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Sheet from '../../../components/Sheet';
import { useToast } from '../../../components/ToastContext';
import { useActionAfterClose } from '../../../hooks/useActionAfterClose';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsNarrowWindow, useIsVeryNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useCommit } from '../../../store/useCommit';
import { formatAmount } from '../../../utils/money';
import { finishLot } from '../bulkBatchSlice';
import { FINISH_LOT_PROMPT } from '../exitPrompt';
import { getUnassignedWarning } from '../lotText';
import LotPriceForm from './LotPriceForm';

// A longer label would wrap the screen's title. The price also shows above the entries.
const MAX_LABEL_LENGTH = 'Lot $99,999.99'.length;
const SHORT_LABEL = 'Lot price';

/** Shows the price of `lot`, which may be null, and opens the sheet that sets or finishes it. */
const LotButton = ({ lot, currencySymbol }) => {
  const sheet = useDisclosure();
  const warningDialog = useDisclosure();
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheet.close);
  const { commitAction } = useCommit();
  const { showSuccess } = useToast();
  const isNarrow = useIsNarrowWindow();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const label = lot ? `Lot ${formatAmount(lot.price, currencySymbol)}` : SHORT_LABEL;
  const isShortened = isVeryNarrow || label.length > MAX_LABEL_LENGTH;
  const unassignedWarning = lot && getUnassignedWarning(lot, currencySymbol);

  async function commitFinish() {
    if (await commitAction(finishLot())) {
      showSuccess('Lot finished');
    }
  }

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : 'package-variant-closed'}
        label={isShortened ? SHORT_LABEL : label}
        aria-label={isShortened ? label : undefined}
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
