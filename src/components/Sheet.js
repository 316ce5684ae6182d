import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme/theme';
import AppModal from './AppModal';

/**
 * A bottom sheet, with the props of AppModal. Its child renders a SheetLayout; a child that holds
 * form state gets new state each time the sheet opens.
 */
const Sheet = ({ children, ...modalProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <AppModal animation="slide" contentStyle={styles.container} {...modalProps}>
      <View
        onAccessibilityEscape={modalProps.onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        {children}
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  sheet: {
    backgroundColor: colors.panel,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    flexShrink: 1,
    marginHorizontal: -1,
    marginTop: spacing.xs,
  },
});

export default Sheet;
