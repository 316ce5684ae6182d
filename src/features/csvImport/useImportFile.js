import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { useServices } from '../../services/ServicesContext';
import { readImportFile } from './readImportFile';
import { REFUSALS } from './refusals';

const READING_STEP = { label: 'Reading the file', start: 0, end: 1 };

/** Picks and reads a file. Cancelling the picker keeps the previous `file`, `table` or `refusal`. */
export function useImportFile() {
  const { documentPicker } = useServices();
  const { runTask, progress } = useSteppedTask();
  const [selection, setSelection] = useState({});

  async function pickAndReadFile({ startStep }) {
    try {
      const file = await documentPicker.pickFile();
      if (file !== null) {
        const batchOptions = startStep(READING_STEP);
        setSelection({ file });
        const { table, refusal } = await readImportFile(documentPicker, file, batchOptions);
        setSelection({ file, table, refusal, selectionId: uniqueId() });
      }
    } catch {
      setSelection({ refusal: REFUSALS.unreadable });
    }
  }

  return { ...selection, progress, chooseFile: () => runTask(pickAndReadFile) };
}
