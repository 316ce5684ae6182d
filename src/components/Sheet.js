import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, surfaces } from '../theme/theme';
import AppModal from './AppModal';

const DismissHandlerContext = createContext(null);

/** Calls `onDismiss`, instead of the Sheet's `onClose`, on a backdrop tap or the system's back. */
export function useSheetDismissHandler(onDismiss) {
  useImperativeHandle(useContext(DismissHandlerContext), () => onDismiss);
}

/**
 * A bottom sheet, with the props of AppModal. Its child renders a SheetLayout; a child that holds
 * form state gets new state each time the sheet opens.
 */
const Sheet = ({ isVisible, onClose, children, ...modalProps }) => {
  const insets = useSafeAreaInsets();
  const dismissHandlerRef = useRef(null);

  function dismissSheet() {
    const onDismiss = dismissHandlerRef.current ?? onClose;
    if (isVisible) {
      onDismiss();
    }
  }

  return (
    <AppModal
      animation="slide"
      isVisible={isVisible}
      onClose={dismissSheet}
      contentStyle={styles.container}
      {...modalProps}
    >
      <View
        onAccessibilityEscape={dismissSheet}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <DismissHandlerContext value={dismissHandlerRef}>{children}</DismissHandlerContext>
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  sheet: {
    ...surfaces.sheet,
    flexShrink: 1,
    marginHorizontal: -1,
    marginTop: spacing.xs,
  },
});

export default Sheet;
