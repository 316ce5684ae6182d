import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { readImportFile } from './readImportFile';
import { REFUSALS } from './refusals';
import { useBatchTask } from './useBatchTask';

/** Picks and reads a file. Cancelling the picker keeps the previous `file`, `table` or `refusal`. */
export function useImportFile() {
  const { documentPicker } = useServices();
  const { runTask, isRunning, progress } = useBatchTask();
  const [selection, setSelection] = useState({});

  async function pickAndReadFile(batchOptions) {
    const file = await documentPicker.pickFile();
    if (file !== null) {
      setSelection({ file });
      const { table, refusal } = await readImportFile(documentPicker, file, batchOptions);
      setSelection({ file, table, refusal, selectionId: uniqueId() });
    }
  }

  function chooseFile() {
    // The system picker rejects a second call while it is open.
    if (isRunning) {
      return;
    }
    runTask((batchOptions) =>
      pickAndReadFile(batchOptions).catch(() => setSelection({ refusal: REFUSALS.unreadable })),
    );
  }

  return { ...selection, progress, chooseFile };
}
