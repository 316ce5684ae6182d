import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const DeleteAllDataScreen = ({ navigation }) => (
  <Screen header={<ScreenHeader title="Delete all data" onBack={navigation.goBack} />} />
);

export default DeleteAllDataScreen;
