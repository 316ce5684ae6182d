import { displayName, version } from '../../../../app.json';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { colors } from '../../../theme/theme';

const SettingsScreen = () => (
  <Screen header={<ScreenHeader title="Settings" />}>
    <AppText variant="caption" color={colors.textSecondary} align="center">
      {displayName} {version} · Your cards stay on this phone
    </AppText>
  </Screen>
);

export default SettingsScreen;
