import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const ImportCsvScreen = ({ navigation }) => (
  <Screen header={<ScreenHeader title="Import CSV" onBack={navigation.goBack} />} />
);

export default ImportCsvScreen;
