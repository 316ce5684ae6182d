import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useToast } from '../../../components/ToastContext';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDatabaseReplacement } from '../../../store/useDatabaseReplacement';
import { colors } from '../../../theme/theme';
import { selectSettings } from '../../settings/settingsSlice';
import BackupFooter from '../components/BackupFooter';
import ContentTiles from '../components/ContentTiles';
import LastBackupPanel from '../components/LastBackupPanel';
import RestoreView from '../components/RestoreView';
import { selectContentCounts } from '../contentCounts';
import { useBackup } from '../useBackup';
import { useRestore } from '../useRestore';

const BackupScreen = ({ navigation }) => {
  const { showError } = useToast();
  const { analyticsEnabled, lastBackupAt } = useSelector(selectSettings);
  const counts = useSelector(selectContentCounts);
  const { writeDatabase, resetScreens } = useDatabaseReplacement();
  const backup = useBackup();
  const restore = useRestore({ analyticsEnabled, writeDatabase, onReplaced: openDashboard });
  const isBackingUp = backup.progress !== null;
  const allowLeaving = useLeaveGuard(
    isBackingUp || restore.isOpen,
    isBackingUp ? explainBlockedExit : restore.closeRestore,
  );

  function explainBlockedExit() {
    showError("Your backup isn't saved yet", 'Wait for it to finish, or cancel it.');
  }

  function openDashboard() {
    allowLeaving();
    resetScreens();
  }

  if (restore.isOpen) {
    return <RestoreView restore={restore} currentCounts={counts} />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Back up and restore" onBack={navigation.goBack} />}
      footer={<BackupFooter backup={backup} />}
    >
      <LastBackupPanel lastBackupAt={lastBackupAt} />
      <ListPanel>
        <ListRow
          icon="backup-restore"
          title="Restore from a backup"
          subtitle="See what it holds first"
          disabled={isBackingUp}
          onPress={restore.chooseFile}
        />
      </ListPanel>
      <SectionHeader title="In your next backup" />
      <ContentTiles counts={counts} />
      <AppText variant="caption" color={colors.textSecondary}>
        One zip file, with each card's history, your fee profiles and your settings. It has no
        password, so keep it somewhere private.
      </AppText>
    </Screen>
  );
};

export default BackupScreen;
