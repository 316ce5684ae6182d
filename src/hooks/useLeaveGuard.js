import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isEnabled`, calls `onBlocked` instead of leaving the screen by button, swipe or Android
 * back. Returns `allowLeaving()`, which disables the guard permanently.
 */
export function useLeaveGuard(isEnabled, onBlocked) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      onBlocked();
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
