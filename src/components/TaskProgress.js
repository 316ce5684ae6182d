import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import ProgressBar from './ProgressBar';

/** Shows the `progress` of useSteppedTask. The spinner covers native steps that report none. */
const TaskProgress = ({ progress: { label, fraction } }) => (
  <View style={styles.row}>
    <ActivityIndicator aria-hidden color={colors.accent} />
    <View style={styles.bar}>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  bar: { flex: 1 },
});

export default TaskProgress;
