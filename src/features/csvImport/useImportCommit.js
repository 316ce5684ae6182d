import noop from 'lodash/noop';
import { useToast } from '../../components/ToastContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { useCommit } from '../../store/useCommit';
import { importCards } from '../cards/cardsSlice';
import { calculateTotals } from '../cards/cardTotals';
import { createImportedCards } from './createImportedCards';

const CREATION_STEP = { label: 'Adding cards', start: 0, end: 0.9 };
const COMMIT_STEP = { label: 'Saving', start: 0.9, end: 1, isCancellable: false };

/**
 * Returns `startImport(plan, answers)`, which stores the plan's cards in one commit and then calls
 * `onImported({ totals, failedRows })`. Leaving the screen before the commit cancels the import.
 */
export function useImportCommit(onImported) {
  const { runTask, progress } = useSteppedTask();
  const { commitAction, isPending } = useCommit();
  const { showError } = useToast();
  useLeaveGuard(isPending, noop);

  function startImport(plan, answers) {
    runTask(async ({ startStep }) => {
      const cards = await createImportedCards(plan, answers, startStep(CREATION_STEP));
      startStep(COMMIT_STEP);
      if (await commitAction(importCards(cards))) {
        onImported({ totals: calculateTotals(cards), failedRows: plan.failedRows });
      }
    }).catch(() => showError('Import stopped', 'No cards were added.'));
  }

  return { startImport, progress };
}
