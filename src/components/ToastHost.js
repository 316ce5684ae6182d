import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, surfaces } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import SlideIn from './SlideIn';
import { useToastState } from './ToastContext';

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
  return (
    <SlideIn style={[styles.host, { top: insets.top + spacing.xs }]}>
      <View style={styles.toast}>
        <Icon
          name={toast.isError ? 'alert-circle' : 'check-circle'}
          color={toast.isError ? colors.loss : colors.gain}
        />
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
    alignItems: 'center',
    left: spacing.gutter,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
  toast: {
    ...surfaces.input,
    alignItems: 'center',
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.sm,
  },
  texts: { flexShrink: 1 },
});

export default ToastHost;
