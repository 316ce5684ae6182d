import { useNavigation } from '@react-navigation/native';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

/** The Screen of every import step. Its props go to Screen. */
const ImportLayout = (screenProps) => {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title="Import CSV" onBack={navigation.goBack} />}
      {...screenProps}
    />
  );
};

export default ImportLayout;
