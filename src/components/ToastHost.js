import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import SlideIn from './SlideIn';
import { useToastState } from './ToastContext';

const SCREEN_HEADER_HEIGHT = 64;

/**
 * Draws the current toast. A native modal covers the root view, so each modal has its own host,
 * and only the host mounted last draws.
 */
const ToastHost = () => {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const { toast, hostIds, setHostIds } = useToastState();

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  if (toast === null || hostIds.at(-1) !== hostId) {
    return null;
  }
  // A screen's header has buttons, so the toast goes below it. The top of a modal has none.
  const isInModal = hostIds.length > 1;
  const top = insets.top + (isInModal ? spacing.xs : SCREEN_HEADER_HEIGHT);
  const color = toast.isError ? colors.loss : colors.gain;
  return (
    <SlideIn style={[styles.host, { top }]}>
      <View style={[styles.toast, { borderColor: color }]}>
        <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color={color} />
        <View style={styles.texts}>
          <AppText variant="control">{toast.title}</AppText>
          {toast.message && (
            <AppText variant="caption" color={colors.textSecondary}>
              {toast.message}
            </AppText>
          )}
        </View>
      </View>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  host: {
    left: spacing.gutter,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
  toast: {
    ...surfaces.input,
    alignItems: 'center',
    borderRadius: radii.button,
    boxShadow: `0 6px 20px 6px ${colors.backdrop}`,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.sm,
  },
  texts: { flexShrink: 1 },
});

export default ToastHost;
