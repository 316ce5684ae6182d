import { useState } from 'react';
import { useStore } from 'react-redux';
import { useToast } from '../../components/ToastContext';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { useServices } from '../../services/ServicesContext';
import { updateSettings } from '../settings/settingsSlice';
import { saveBackup } from './saveBackup';

/** Backs up the open store. `progress` is null while idle; `error` is that of the last attempt. */
export function useBackup() {
  const services = useServices();
  const store = useStore();
  const { showSuccess } = useToast();
  const { progress, runTask, cancelTask } = useSteppedTask();
  const [error, setError] = useState(null);

  async function recordBackup(lastBackupAt) {
    try {
      await store.dispatch(updateSettings({ lastBackupAt }));
      showSuccess('Backup saved');
    } catch {
      showSuccess('Backup saved', "Its date couldn't be stored on this phone.");
    }
  }

  async function runBackup({ startStep, signal }) {
    setError(null);
    try {
      const createdAt = await saveBackup(services, store.getState().committed, startStep);
      if (createdAt !== null) {
        await recordBackup(createdAt);
      }
    } catch (backupError) {
      if (!signal.aborted) {
        setError(backupError);
      }
    }
  }

  return { progress, error, startBackup: () => runTask(runBackup), cancelBackup: cancelTask };
}
