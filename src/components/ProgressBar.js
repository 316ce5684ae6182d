import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/theme';
import AppText from './AppText';

/** Shows `fraction`, from 0 to 1, of the task named by `label`. */
const ProgressBar = ({ label, fraction }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" color={colors.textSecondary}>
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { backgroundColor: colors.border, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: 6 },
});

export default ProgressBar;
