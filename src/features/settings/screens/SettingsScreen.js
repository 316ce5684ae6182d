import { displayName, version } from '../../../../app.json';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { colors } from '../../../theme/theme';

const SettingsScreen = ({ navigation }) => (
  <Screen header={<ScreenHeader title="Settings" />}>
    <ListPanel>
      <ListRow
        icon="percent-outline"
        title="Fee profiles"
        onPress={() => navigation.navigate('FeeProfiles')}
      />
      <ListRow
        icon="file-import-outline"
        title="Import CSV"
        onPress={() => navigation.navigate('ImportCsv')}
      />
      <ListRow
        icon="backup-restore"
        title="Back up and restore"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="trash-can-outline"
        iconColor={colors.loss}
        title="Delete all data"
        titleColor={colors.loss}
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </ListPanel>
    <AppText variant="caption" color={colors.textSecondary} align="center">
      {displayName} {version} · Your cards stay on this phone
    </AppText>
  </Screen>
);

export default SettingsScreen;
