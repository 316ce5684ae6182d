import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHORT_DURATION_MS = 2200;
const LONG_DURATION_MS = 5000;

const ToastActionsContext = createContext(null);
const ToastStateContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  const actions = useMemo(
    () => ({
      showSuccess: (title, message) => setToast({ title, message, isError: false }),
      showError: (title, message) => setToast({ title, message, isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const durationMs = toast.isError || toast.message ? LONG_DURATION_MS : SHORT_DURATION_MS;
    // The timeout can expire after the next toast is set and before this effect is cleaned up.
    const hideToast = () => setToast((latestToast) => (latestToast === toast ? null : latestToast));
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={{ toast, hostIds, setHostIds }}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
};

/** Returns `showSuccess(title, message?)` and `showError(title, message?)`. */
export const useToast = () => useContext(ToastActionsContext);

export const useToastState = () => useContext(ToastStateContext);
