import Button from '../../../components/Button';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import MessageView from '../../../components/MessageView';
import Panel from '../../../components/Panel';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TaskProgress from '../../../components/TaskProgress';
import { colors } from '../../../theme/theme';
import { formatDate } from '../../../utils/dates';
import { getRestoreErrorMessage } from '../backupText';
import RestoreSummary from './RestoreSummary';

const CHECKING_TEXTS = {
  title: 'Checking your backup',
  message: 'Nothing changes until you confirm.',
};
const RESTORING_TEXTS = {
  title: 'Restoring your collection',
  message: "Keep FlipSleeve open until it's done.",
};

/**
 * The full-screen view of `restore`, the result of useRestore. `currentCounts` are the counts of
 * the cards on the phone, or null if they cannot be read.
 */
const RestoreView = ({ restore, currentCounts }) => {
  const { file, summary, error, progress, isClosable } = restore;
  const header = (
    <ScreenHeader
      title="Restore"
      isCompact
      onBack={isClosable ? restore.closeRestore : undefined}
    />
  );

  if (error) {
    return (
      <Screen
        header={header}
        footer={<Button label="Choose a File" onPress={restore.chooseFile} />}
      >
        <MessageView
          icon="file-alert-outline"
          iconColor={colors.warning}
          title="Couldn't restore"
          message={`${getRestoreErrorMessage(error)} Nothing has been changed or deleted.`}
        />
      </Screen>
    );
  }

  if (!summary || !isClosable) {
    return (
      <Screen header={header}>
        <MessageView {...(summary ? RESTORING_TEXTS : CHECKING_TEXTS)}>
          {progress && (
            <Panel>
              <TaskProgress progress={progress} />
            </Panel>
          )}
        </MessageView>
      </Screen>
    );
  }

  const isDestructive = currentCounts === null || currentCounts.cardCount > 0;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isDestructive ? 'Replace and Restore' : 'Restore'}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={restore.confirmRestore}
        />
      }
    >
      <ListPanel>
        <ListRow
          icon="folder-zip-outline"
          title={`Backup of ${formatDate(summary.createdAt)}`}
          subtitle={file.name}
          numberOfLines={2}
        />
      </ListPanel>
      <RestoreSummary
        summary={summary}
        currentCounts={currentCounts}
        isDestructive={isDestructive}
      />
    </Screen>
  );
};

export default RestoreView;
