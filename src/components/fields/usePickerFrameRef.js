import { useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Returns the FieldFrame ref for a field that has no text input, and gives `fieldRef` a `focus()`
 * that scrolls to it, so that a form can scroll to its error.
 */
export function usePickerFrameRef(fieldRef) {
  const frameRef = useRef(null);
  useImperativeHandle(fieldRef, () => ({
    focus() {
      Keyboard.dismiss();
      frameRef.current.keepInView();
      frameRef.current.releaseView();
    },
  }));
  return frameRef;
}
