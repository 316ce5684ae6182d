import Button from '../../../components/Button';
import MessageView from '../../../components/MessageView';
import Screen from '../../../components/Screen';
import { NewerFormatError } from '../../../store/formatVersion';
import { colors } from '../../../theme/theme';

const RecoveryScreen = ({ error, isRetrying, onRetry }) => (
  <Screen footer={<Button label="Try Again" isBusy={isRetrying} onPress={onRetry} />}>
    <MessageView
      icon="database-alert-outline"
      iconColor={colors.warning}
      title="Couldn't open your collection"
      message={
        error instanceof NewerFormatError
          ? 'It was saved by a newer version of FlipSleeve. Update the app to open it. Nothing has been changed or deleted.'
          : 'Nothing has been changed or deleted. Try again, or restart your phone first.'
      }
    />
  </Screen>
);

export default RecoveryScreen;
