import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android back calls `onBack`. For a view that is outside the navigator. */
export function useSystemBack(isEnabled, onBack) {
  const callOnBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
