import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const FeeProfilesScreen = ({ navigation }) => (
  <Screen header={<ScreenHeader title="Fee profiles" onBack={navigation.goBack} />} />
);

export default FeeProfilesScreen;
