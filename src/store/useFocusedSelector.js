import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';

/** Like useSelector, but returns the last result while the screen is not focused. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const resultRef = useRef();

  return useSelector((state) => {
    if (isFocused || resultRef.current === undefined) {
      resultRef.current = selector(state);
    }
    return resultRef.current;
  });
}
