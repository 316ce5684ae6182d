import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';

/**
 * Fills its parent, which must start at the top of the window, and keeps `children` above the
 * keyboard. The bottom inset that they pad for goes behind the keyboard. Android needs this as
 * well as iOS, because an edge-to-edge window is not resized.
 */
const KeyboardSafeView = ({ style, children }) => {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Otherwise a change of pointerEvents reparents the children, and an input loses focus.
      collapsable={false}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.container, { paddingTop: insets.top }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});

export default KeyboardSafeView;
