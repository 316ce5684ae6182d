import { pressButton, pressTab } from './userActions';

export async function startCsvExport() {
  await pressTab('Settings');
  await pressButton(/^Export CSV/);
}

/** Exports from any tab and returns the `fileName`, `mimeType` and `text` of the shared file. */
export async function exportCsvFile({ fileSharing }) {
  await startCsvExport();
  const [{ textChunks, ...file }] = fileSharing.shareTextFile.mock.lastCall;
  return { ...file, text: [...textChunks].join('') };
}
