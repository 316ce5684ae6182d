import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { parseAmount } from '../../utils/parseAmount';
import { selectCards } from '../cards/cardSelectors';
import { selectFeeProfiles } from '../feeProfiles/feeProfilesSlice';
import { convertTable } from './convertTable';
import { matchColumns } from './matchColumns';
import { planImport } from './planImport';
import { useBatchTask } from './useBatchTask';

/**
 * Holds the user's column matches and answers for `table`, and the plan that they give. `plan` is
 * null until the first conversion ends, and `isStale` while a later one runs.
 */
export function useImportPlan(table) {
  const store = useStore();
  const { runTask, progress } = useBatchTask();
  const [columns, setColumns] = useState(() => matchColumns(table));
  const [inputs, setInputs] = useState({ purchasePrice: '' });
  const [converted, setConverted] = useState(null);

  const { decimalSeparator, dateOrder } = inputs;
  const options = useMemo(
    () => ({ table, columns, decimalSeparator, dateOrder }),
    [table, columns, decimalSeparator, dateOrder],
  );

  useEffect(() => {
    const state = store.getState();
    const storedData = { storedCards: selectCards(state), feeProfiles: selectFeeProfiles(state) };
    runTask(async (batchOptions) => {
      const conversion = await convertTable({ ...options, ...storedData }, batchOptions);
      setConverted({ options, conversion });
    });
  }, [options, runTask, store]);

  const answers = useMemo(
    () => ({ ...inputs, purchasePrice: parseAmount(inputs.purchasePrice).value }),
    [inputs],
  );
  const plan = useMemo(
    () => converted && planImport(converted.conversion, answers),
    [converted, answers],
  );

  return {
    plan,
    isStale: converted?.options !== options,
    progress,
    columns,
    inputs,
    answers,
    setColumns,
    setInput: (name, value) => setInputs((previous) => ({ ...previous, [name]: value })),
  };
}
