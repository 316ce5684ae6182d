import { useState } from 'react';
import { useToast } from '../../components/ToastContext';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { useServices } from '../../services/ServicesContext';
import { restoreBackup } from './restoreBackup';

/**
 * Runs a restore, with or without an open store. While `isOpen`, the caller renders RestoreView
 * with the result of this hook.
 *
 * @param {object} options
 * @param {(database: object) => Promise<void>} options.writeDatabase Replaces all stored data.
 * @param {() => void} options.onReplaced
 * @param {boolean} [options.analyticsEnabled]
 */
export function useRestore({ writeDatabase, onReplaced, analyticsEnabled = false }) {
  const services = useServices();
  const { showSuccess } = useToast();
  const { progress, runTask, cancelTask } = useSteppedTask();
  // Null, { file } while checking, { file, summary, confirmRestore } once checked, or { error }.
  const [state, setState] = useState(null);
  const isClosable = progress === null || progress.isCancellable;

  function showSummary(file, summary, signal) {
    return new Promise((resolve) => {
      if (signal.aborted) {
        resolve(false);
        return;
      }
      signal.addEventListener('abort', () => resolve(false));
      setState({ file, summary, confirmRestore: () => resolve(true) });
    });
  }

  async function runRestore({ startStep, signal }) {
    try {
      const file = await services.documentPicker.pickFile();
      if (file === null || signal.aborted) {
        return;
      }
      setState({ file });
      const isRestored = await restoreBackup(services, file, {
        analyticsEnabled,
        requestConfirmation: (summary) => showSummary(file, summary, signal),
        writeDatabase,
        startStep,
      });
      if (isRestored) {
        showSuccess('Backup restored');
        onReplaced();
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({ error });
      }
    }
  }

  function closeRestore() {
    if (isClosable) {
      cancelTask();
      setState(null);
    }
  }

  return {
    ...state,
    progress,
    isOpen: state !== null,
    isClosable,
    chooseFile: () => runTask(runRestore),
    closeRestore,
  };
}
