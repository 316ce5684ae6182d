import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `appState`, 'active' or 'background'. */
export function useAppStateListener(appState, listener) {
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextAppState) => {
      if (nextAppState === appState) {
        callListener();
      }
    });
    return () => subscription.remove();
  }, [appState]);
}
