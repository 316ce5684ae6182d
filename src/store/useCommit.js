import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/ToastContext';

/**
 * Returns `commitAction(action)`, which resolves to true once the action is stored. It
 * resolves to false while an earlier call is pending, and after showing "Couldn't save".
 */
export function useCommit() {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State is stale for a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function commitAction(action) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await dispatch(action);
      return true;
    } catch {
      showError("Couldn't save", 'Check your free space and try again.');
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { commitAction, isPending };
}
