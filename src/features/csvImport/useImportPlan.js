import { useMemo, useState } from 'react';
import { parseAmount } from '../../utils/parseAmount';
import { matchColumns } from './matchColumns';
import { planImport } from './planImport';
import { useConversion } from './useConversion';

/**
 * Holds the user's column matches and answers for `table`, and the plan that they give. `plan` is
 * null until the first conversion ends, and out of date while `progress` is not null.
 */
export function useImportPlan(table) {
  const [columns, setColumns] = useState(() => matchColumns(table));
  const [inputs, setInputs] = useState({ purchasePrice: '' });

  const { decimalSeparator, dateOrder } = inputs;
  const conversionOptions = useMemo(
    () => ({ table, columns, decimalSeparator, dateOrder }),
    [table, columns, decimalSeparator, dateOrder],
  );
  const { conversion, progress } = useConversion(conversionOptions);

  const answers = useMemo(
    () => ({ ...inputs, purchasePrice: parseAmount(inputs.purchasePrice).value }),
    [inputs],
  );
  const plan = useMemo(
    () => (conversion ? planImport(conversion, answers) : null),
    [conversion, answers],
  );
  const setInput = (name, value) => setInputs((previous) => ({ ...previous, [name]: value }));

  return { plan, progress, columns, inputs, answers, setColumns, setInput };
}
