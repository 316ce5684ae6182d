import { useEffect, useRef, useState } from 'react';

/**
 * @typedef {object} TaskStep
 * @property {string} label
 * @property {number} start The fraction of the task that is done before the step.
 * @property {number} end The fraction of the task that is done after the step.
 * @property {boolean} [isCancellable] True by default.
 *
 * @callback StartStep Shows `step`, or throws if the task was cancelled.
 * @param {TaskStep} step
 * @returns {{ signal: AbortSignal, onProgress: (fraction: number) => void }} mapInBatches options.
 */

/**
 * Runs one long task at a time. `runTask(task)` calls `task({ startStep, signal })`, and `progress`
 * is `{ label, fraction, isCancellable }` from the first step until the task ends. `cancelTask`
 * and unmounting abort `signal`; the task then cleans up in the background.
 */
export function useSteppedTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function clearTask() {
    controllerRef.current = null;
    setProgress(null);
  }

  function cancelTask() {
    controllerRef.current?.abort();
    clearTask();
  }

  function startStep({ label, start, end, isCancellable = true }, signal) {
    if (signal.aborted) {
      throw new Error(`The task was aborted before step "${label}"`);
    }
    let renderedPercent = null;
    function reportProgress(stepFraction) {
      const percent = Math.round((start + (end - start) * stepFraction) * 100);
      if (percent !== renderedPercent && !signal.aborted) {
        renderedPercent = percent;
        setProgress({ label, fraction: percent / 100, isCancellable });
      }
    }
    reportProgress(0);
    return { signal, onProgress: reportProgress };
  }

  async function runTask(task) {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await task({ signal, startStep: (step) => startStep(step, signal) });
    } finally {
      if (!signal.aborted) {
        clearTask();
      }
    }
  }

  return { progress, runTask, cancelTask };
}
