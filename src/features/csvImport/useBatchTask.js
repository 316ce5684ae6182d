import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_STATE = { isRunning: false, progress: null };

/**
 * Runs one long task at a time. `runTask(task)` calls `task({ onProgress, signal })`; a later task
 * or unmounting aborts `signal`. `progress` is null until the running task first reports it. The
 * error of a task that was not aborted goes to the error boundary.
 */
export function useBatchTask() {
  const controllerRef = useRef(null);
  const [{ isRunning, progress, error }, setState] = useState(IDLE_STATE);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = useCallback((task) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function updateState(state) {
      if (!signal.aborted) {
        setState(state);
      }
    }
    const onProgress = (fraction) => updateState({ isRunning: true, progress: fraction });

    setState({ isRunning: true, progress: null });
    task({ onProgress, signal }).then(
      () => updateState(IDLE_STATE),
      (taskError) => updateState({ error: taskError }),
    );
  }, []);

  if (error) {
    throw error;
  }
  return { runTask, isRunning, progress };
}
