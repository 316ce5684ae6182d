import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import { colors } from '../../../theme/theme';
import { getBackupErrorMessage } from '../backupText';

/** `backup` is the result of useBackup. */
const BackupFooter = ({ backup: { progress, error, startBackup, cancelBackup } }) => (
  <>
    {error && <Notice color={colors.loss} message={getBackupErrorMessage(error)} />}
    {progress && <ProgressBar label={progress.label} fraction={progress.fraction} />}
    {/* Both buttons share one position, so the second tap of a double tap does not cancel. */}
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
