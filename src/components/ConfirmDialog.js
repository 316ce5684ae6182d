import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActionAfterClose } from '../hooks/useActionAfterClose';
import { colors, radii, spacing, surfaces } from '../theme/theme';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';
import ScrollArea from './ScrollArea';

/** Asks before an action. Both buttons call `onClose`; `onConfirm` runs after the dialog closes. */
const ConfirmDialog = ({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const { closeWithAction, runPendingAction } = useActionAfterClose(onClose);

  return (
    <AppModal
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runPendingAction}
      contentStyle={styles.container}
    >
      <View
        role="alertdialog"
        onAccessibilityEscape={onClose}
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.sm }]}
      >
        <ScrollArea style={styles.body} contentStyle={styles.content}>
          <View style={styles.icon}>
            <IconTile icon={icon} color={isDestructive ? colors.loss : colors.accent} size={44} />
          </View>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
          {children}
        </ScrollArea>
        <View style={styles.buttons}>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isDisabled={isConfirmDisabled}
              onPress={() => closeWithAction(onConfirm)}
            />
          </ButtonRow>
        </View>
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    ...surfaces.panel,
    alignSelf: 'center',
    borderRadius: radii.dialog,
    flexShrink: 1,
    marginTop: spacing.sm,
    maxWidth: 336,
    width: '100%',
  },
  body: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingBottom: 0, paddingTop: 20 },
  icon: { alignItems: 'center' },
  buttons: { padding: spacing.gutter },
});

export default ConfirmDialog;
