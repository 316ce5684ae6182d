import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import TaskProgress from '../../../components/TaskProgress';
import { colors } from '../../../theme/theme';
import { getBackupErrorMessage } from '../backupText';

/** `backup` is the result of useBackup. */
const BackupFooter = ({ backup: { progress, error, startBackup, cancelBackup } }) => (
  <>
    {error && <Notice color={colors.loss} message={getBackupErrorMessage(error)} />}
    {progress && <TaskProgress progress={progress} />}
    {/* React keeps one Button instance, so its throttle stops a double tap from cancelling. */}
    {progress ? (
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={!progress.isCancellable}
        onPress={cancelBackup}
      />
    ) : (
      <Button label="Back Up Now" icon="tray-arrow-up" onPress={startBackup} />
    )}
  </>
);

export default BackupFooter;
