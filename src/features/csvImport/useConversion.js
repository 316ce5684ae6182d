import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useSteppedTask } from '../../hooks/useSteppedTask';
import { selectCards } from '../cards/cardSelectors';
import { selectFeeProfiles } from '../feeProfiles/feeProfilesSlice';
import { convertTable } from './convertTable';

const CONVERSION_STEP = { label: 'Checking rows', start: 0, end: 1 };
const INITIAL_PROGRESS = { label: CONVERSION_STEP.label, fraction: 0 };

/**
 * Runs convertTable whenever the memoized `options` change. `conversion` is the last result, and
 * `progress` is null once that result is for the current `options`.
 */
export function useConversion(options) {
  const store = useStore();
  const { runTask, cancelTask, progress } = useSteppedTask();
  const [result, setResult] = useState({});

  async function convertRows({ startStep, signal }) {
    const state = store.getState();
    const storedData = { storedCards: selectCards(state), feeProfiles: selectFeeProfiles(state) };
    try {
      const batchOptions = startStep(CONVERSION_STEP);
      const conversion = await convertTable({ ...options, ...storedData }, batchOptions);
      setResult({ options, conversion });
    } catch (error) {
      if (!signal.aborted) {
        setResult({ error });
      }
    }
  }

  const restartConversion = useEffectEvent(() => {
    cancelTask();
    runTask(convertRows);
  });
  useEffect(() => restartConversion(), [options]);

  // Only an error thrown during render reaches the error boundary.
  if (result.error) {
    throw result.error;
  }
  const isCurrent = result.options === options;
  return {
    conversion: result.conversion,
    progress: isCurrent ? null : (progress ?? INITIAL_PROGRESS),
  };
}
