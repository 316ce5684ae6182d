import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, surfaces } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { useSetScrollTarget } from '../ScrollArea';

/**
 * The label, border and inline error around a control. Its ref has `keepInView()`, which scrolls
 * to it and keeps it visible until `releaseView()`. With `hasScrollMargin`, a row of suggestion
 * chips below it stays visible too.
 */
const FieldFrame = ({
  ref,
  label,
  labelIcon,
  error,
  isFocused,
  isCompact,
  hasScrollMargin = !isCompact,
  style,
  children,
}) => {
  const viewRef = useRef(null);
  const setScrollTarget = useSetScrollTarget();

  // The regular gap includes one line for the error of an adjacent field.
  const chipRowGap = isCompact ? 0 : spacing.xl + spacing.xs;
  const bottomMargin = hasScrollMargin ? chipRowGap + sizes.touchTarget : 0;

  useImperativeHandle(ref, () => ({
    keepInView: () => setScrollTarget({ view: viewRef.current, bottomMargin }),
    releaseView: () => setScrollTarget(null),
  }));

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.field, isCompact && styles.compactField, style]}
    >
      {/* The control carries the same label for screen readers. */}
      <View aria-hidden style={styles.labelRow}>
        <AppText
          variant="label"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {labelIcon && <Icon name={labelIcon} size={13} color={colors.accent} />}
      </View>
      <View
        style={[
          styles.box,
          !isCompact && styles.regularBox,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {error && (
        <View aria-live="polite">
          <AppText role="alert" variant="caption" color={colors.loss}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
};

/** Returns the horizontal padding of a control inside the frame. */
export const getFieldPadding = (isCompact) => (isCompact ? spacing.stack : spacing.panel);

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  compactField: { gap: spacing.xxs },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  label: { flexShrink: 1 },
  box: { ...surfaces.input, alignItems: 'center', flexDirection: 'row' },
  regularBox: { minHeight: sizes.input },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.loss },
});

export default FieldFrame;
