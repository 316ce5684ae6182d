import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const BackupScreen = ({ navigation }) => (
  <Screen header={<ScreenHeader title="Back up and restore" onBack={navigation.goBack} />} />
);

export default BackupScreen;
