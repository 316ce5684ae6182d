import { useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

/** `autoFocus` runs before an Android dialog has window focus, so it opens no keyboard. */
function showKeyboardForFocusedInput() {
  const input = TextInput.State.currentlyFocusedInput();
  if (input && !Keyboard.isVisible()) {
    // focus() does nothing on the focused input.
    input.blur();
    input.focus();
  }
}

/**
 * Returns the react-native-modal event props that differ by platform. They call `onHidden` once
 * the native modal is gone.
 */
export function useModalLifecycle(onHidden) {
  const isPresentedRef = useRef(false);

  function markPresented() {
    isPresentedRef.current = true;
  }

  function reportHidden() {
    isPresentedRef.current = false;
    onHidden?.();
  }

  function reportHiddenUnlessPresented() {
    if (!isPresentedRef.current) {
      reportHidden();
    }
  }

  return {
    onModalHide: reportHiddenUnlessPresented,
    ...Platform.select({
      // onModalHide precedes the dismissal of a presented modal, and until onDismiss UIKit refuses
      // to present another.
      ios: { onShow: markPresented, onDismiss: reportHidden },
      // A KeyboardAvoidingView that mounts under an open keyboard receives no event for it.
      android: { onModalWillShow: Keyboard.dismiss, onModalShow: showKeyboardForFocusedInput },
    }),
  };
}
