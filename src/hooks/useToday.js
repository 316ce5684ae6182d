import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../utils/dates';

// Polling also detects a change of the clock or time zone, which a timeout at midnight would miss.
const POLL_INTERVAL_MS = 30 * 1000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns the local date as "YYYY-MM-DD", and renders the component again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}
