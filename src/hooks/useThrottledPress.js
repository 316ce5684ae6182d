import throttle from 'lodash.throttle';
import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns `onPress` wrapped so that the second tap of a double tap is ignored. */
export function useThrottledPress(onPress) {
  const [callThrottled] = useState(() =>
    throttle((callback) => callback(), DOUBLE_TAP_INTERVAL_MS, { trailing: false }),
  );
  return (...args) => callThrottled(() => onPress(...args));
}
