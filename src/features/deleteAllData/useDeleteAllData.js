import { useToast } from '../../components/ToastContext';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { useServices } from '../../services/ServicesContext';
import { deleteAllData } from './deleteAllData';

/**
 * Deletes all data, with or without an open store. Pass the result to DeleteAllDataButton.
 *
 * @param {object} options
 * @param {(database: object) => Promise<void>} options.writeDatabase Replaces all stored data.
 * @param {() => void} options.onReplaced
 */
export function useDeleteAllData({ writeDatabase, onReplaced }) {
  const services = useServices();
  const { showError, showSuccess } = useToast();
  const { progress, runTask } = useSteppedTask();

  async function runDeletion({ startStep }) {
    try {
      const { hasRemainingFiles } = await deleteAllData(services, { writeDatabase, startStep });
      if (hasRemainingFiles) {
        showError('Cards deleted, but some files remain', 'Restart FlipSleeve to remove them.');
      } else {
        showSuccess('All data deleted');
      }
      onReplaced();
    } catch {
      showError("Couldn't save", 'Nothing was deleted. Check your free space and try again.');
    }
  }

  return { progress, isDeleting: progress !== null, startDeletion: () => runTask(runDeletion) };
}
