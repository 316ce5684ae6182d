import noop from 'lodash/noop';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDatabaseReplacement } from '../../../store/useDatabaseReplacement';
import { colors } from '../../../theme/theme';
import { formatLastBackup } from '../../backup/backupText';
import ContentTiles from '../../backup/components/ContentTiles';
import { selectContentCounts } from '../../backup/contentCounts';
import { selectSettings } from '../../settings/settingsSlice';
import DeleteAllDataButton from '../components/DeleteAllDataButton';
import { useDeleteAllData } from '../useDeleteAllData';

const DeleteAllDataScreen = ({ navigation }) => {
  const counts = useSelector(selectContentCounts);
  const { lastBackupAt } = useSelector(selectSettings);
  const { writeDatabase, resetScreens } = useDatabaseReplacement();
  const deletion = useDeleteAllData({ writeDatabase, onReplaced: openDashboard });
  const allowLeaving = useLeaveGuard(deletion.isDeleting, noop);

  function openDashboard() {
    allowLeaving();
    resetScreens();
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete all data" onBack={navigation.goBack} />}
      footer={<DeleteAllDataButton deletion={deletion} />}
    >
      <SectionHeader title="What will be deleted" />
      <ContentTiles counts={counts} />
      <ListPanel>
        <ListRow
          icon="history"
          iconColor={colors.loss}
          title="History and drafts"
          subtitle="And the app's copies of your exports"
        />
        <ListRow
          icon="cog-outline"
          iconColor={colors.loss}
          title="Fee profiles and settings"
          subtitle="Back to their defaults"
        />
      </ListPanel>
      <SectionHeader title="This can't be undone" />
      <ListPanel>
        <ListRow
          icon="backup-restore"
          title="Back up first"
          subtitle={formatLastBackup(lastBackupAt)}
          disabled={deletion.isDeleting}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListPanel>
      <AppText variant="caption" color={colors.textSecondary}>
        Backups and exports that you saved outside the app are kept.
      </AppText>
    </Screen>
  );
};

export default DeleteAllDataScreen;
