import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Panel from '../../../components/Panel';
import { colors, radii, spacing } from '../../../theme/theme';
import { formatDate } from '../../../utils/dates';

const LastBackupPanel = ({ lastBackupAt }) => {
  const hasBackup = lastBackupAt !== null;
  const dateText = hasBackup ? formatDate(lastBackupAt) : 'None yet';

  return (
    <Panel style={styles.panel}>
      <View accessible aria-label={`Last backup, ${dateText}`} style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="overline" color={colors.textSecondary}>
            Last backup
          </AppText>
          <AppText variant="title">{dateText}</AppText>
        </View>
        <IconTile
          icon={hasBackup ? 'shield-check-outline' : 'shield-alert-outline'}
          color={hasBackup ? colors.gain : colors.warning}
          size={52}
        />
      </View>
      <AppText color={colors.textSecondary}>
        Your cards live only on this phone. Save a backup somewhere else, like a cloud drive, and
        you can bring them to any phone.
      </AppText>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: radii.dialog, gap: spacing.md, padding: spacing.gutter },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});

export default LastBackupPanel;
