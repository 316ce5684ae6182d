import Button from '../../../components/Button';
import MessageView from '../../../components/MessageView';
import Screen from '../../../components/Screen';
import { useServices } from '../../../services/ServicesContext';
import { replaceDatabase } from '../../../store/replaceDatabase';
import { colors } from '../../../theme/theme';
import RestoreView from '../../backup/components/RestoreView';
import { useRestore } from '../../backup/useRestore';
import DeleteAllDataButton from '../../deleteAllData/components/DeleteAllDataButton';
import { useDeleteAllData } from '../../deleteAllData/useDeleteAllData';
import { useSystemBack } from '../useSystemBack';

function getMessage({ isNewerFormat, hasRetryFailed }) {
  if (isNewerFormat) {
    return 'It was saved by a newer version of FlipSleeve. Update the app to open it. Nothing has been changed or deleted.';
  }
  return hasRetryFailed
    ? "Nothing has been changed or deleted. If restarting your phone doesn't help, restore a backup or start over."
    : 'Nothing has been changed or deleted. Try again, or restart your phone first.';
}

const RecoveryScreen = ({ isNewerFormat, hasRetryFailed, isRetrying, onRetry, onReplaced }) => {
  const { storage } = useServices();
  const writeDatabase = (database) => replaceDatabase(storage, database);
  const restore = useRestore({ writeDatabase, onReplaced });
  const deletion = useDeleteAllData({ writeDatabase, onReplaced });
  useSystemBack(restore.isOpen, restore.closeRestore);

  if (restore.isOpen) {
    return <RestoreView restore={restore} currentCounts={null} />;
  }

  const footer = (
    <>
      <Button
        label="Try Again"
        isBusy={isRetrying}
        isDisabled={deletion.isDeleting}
        onPress={onRetry}
      />
      {hasRetryFailed && !isNewerFormat && (
        <>
          <Button
            label="Restore from a Backup"
            variant="secondary"
            icon="backup-restore"
            isDisabled={isRetrying || deletion.isDeleting}
            onPress={restore.chooseFile}
          />
          <DeleteAllDataButton deletion={deletion} isDisabled={isRetrying} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <MessageView
        icon="database-alert-outline"
        iconColor={colors.warning}
        title="Couldn't open your collection"
        message={getMessage({ isNewerFormat, hasRetryFailed })}
      />
    </Screen>
  );
};

export default RecoveryScreen;
