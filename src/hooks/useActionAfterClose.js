import { useRef } from 'react';

/**
 * Defers an action until a modal has left the screen. `closeWithAction(action)` calls `onClose`;
 * pass `runPendingAction` as the modal's `onHidden`.
 */
export function useActionAfterClose(onClose) {
  const pendingActionRef = useRef(null);

  function closeWithAction(action) {
    pendingActionRef.current = action;
    onClose();
  }

  function runPendingAction() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { closeWithAction, runPendingAction };
}
