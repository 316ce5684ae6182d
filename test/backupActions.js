import { pressButton, pressTab, typeText } from './userActions';

export async function openBackupScreen() {
  await pressTab('Settings');
  await pressButton(/^Back up and restore/);
}

/** Picks `file` for a restore, on the Backup screen or the recovery screen. */
export async function pickBackupFile(services, file) {
  services.documentPicker.pickFile.mockResolvedValueOnce(file);
  await pressButton(/^Restore from a backup/i);
}

export async function confirmDeleteAllData(text = 'DELETE') {
  await pressButton('Delete All Data');
  await typeText('Type DELETE to confirm', text);
  await pressButton('Delete');
}
