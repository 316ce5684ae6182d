import noop from 'lodash/noop';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCommit } from '../../store/useCommit';
import { importCards } from '../cards/cardsSlice';
import { calculateTotals } from '../cards/cardTotals';
import { createImportedCards } from './createImportedCards';
import { useBatchTask } from './useBatchTask';

/**
 * Returns `startImport(plan, answers)`, which stores the plan's cards in one commit and then calls
 * `onImported({ totals, failedRows })`. Leaving the screen before the commit cancels the import.
 */
export function useImportCommit(onImported) {
  const { runTask, isRunning, progress } = useBatchTask();
  const { commitAction, isPending } = useCommit();
  useLeaveGuard(isPending, noop);

  function startImport(plan, answers) {
    runTask(async (batchOptions) => {
      const cards = await createImportedCards(plan, answers, batchOptions);
      batchOptions.onProgress(1);
      if (await commitAction(importCards(cards))) {
        onImported({ totals: calculateTotals(cards), failedRows: plan.failedRows });
      }
    });
  }

  return { startImport, isImporting: isRunning, progress };
}
