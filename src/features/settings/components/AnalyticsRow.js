import { StyleSheet, Switch, View } from 'react-native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import { useCommit } from '../../../store/useCommit';
import { colors } from '../../../theme/theme';
import { selectSettings, updateSettings } from '../settingsSlice';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.accent };

/** The whole row is the switch control, because a Switch is smaller than a touch target. */
const AnalyticsRow = () => {
  const { analyticsEnabled } = useSelector(selectSettings);
  const { commitAction, isPending } = useCommit();

  return (
    <ListRow
      icon="chart-box-outline"
      title="Anonymous usage statistics"
      subtitle="Never your cards, prices or photos"
      role="switch"
      aria-checked={analyticsEnabled}
      aria-busy={isPending}
      hasChevron={false}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={analyticsEnabled}
            disabled={isPending}
            trackColor={TRACK_COLORS}
            thumbColor={colors.text}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        </View>
      }
      onPress={() => commitAction(updateSettings({ analyticsEnabled: !analyticsEnabled }))}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default AnalyticsRow;
