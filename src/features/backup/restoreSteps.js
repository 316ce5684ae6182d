// The progress bar fills once before the user confirms, and once after.
export const RestoreStep = {
  CopyFile: { label: 'Opening the file', start: 0, end: 0.1 },
  ExtractZip: { label: 'Unpacking the backup', start: 0.1, end: 0.5 },
  ReadCards: { label: 'Reading cards', start: 0.5, end: 0.8 },
  ValidateCards: { label: 'Checking cards', start: 0.8, end: 1 },
  MovePhotos: { label: 'Restoring photos', start: 0, end: 0.7, isCancellable: false },
  WriteDatabase: { label: 'Restoring cards', start: 0.7, end: 1, isCancellable: false },
};
