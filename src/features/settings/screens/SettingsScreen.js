import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { displayName, version } from '../../../../app.json';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { colors, spacing } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatText';
import { formatLastBackup } from '../../backup/backupText';
import ExportCsvRow from '../../csvExport/components/ExportCsvRow';
import { selectActiveFeeProfiles } from '../../feeProfiles/feeProfilesSlice';
import AnalyticsRow from '../components/AnalyticsRow';
import CurrencyRow from '../components/CurrencyRow';
import { selectSettings } from '../settingsSlice';

const SettingsScreen = ({ navigation }) => {
  const activeProfiles = useSelector(selectActiveFeeProfiles);
  const { lastBackupAt } = useSelector(selectSettings);
  const [isExporting, setIsExporting] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SectionHeader title="Selling" />
      <ListPanel>
        <ListRow
          icon="percent-outline"
          title="Fee profiles"
          subtitle={formatCount(activeProfiles.length, 'platform')}
          onPress={() => navigation.navigate('FeeProfiles')}
        />
        {/* iOS would present the share sheet on the currency sheet and dismiss both together. */}
        <CurrencyRow isDisabled={isExporting} />
      </ListPanel>

      <SectionHeader title="Your data" />
      <ListPanel>
        <ExportCsvRow isExporting={isExporting} onExportingChange={setIsExporting} />
        <ListRow
          icon="file-import-outline"
          title="Import CSV"
          subtitle="Bring in your spreadsheet"
          onPress={() => navigation.navigate('ImportCsv')}
        />
        <ListRow
          icon="backup-restore"
          title="Back up and restore"
          subtitle={formatLastBackup(lastBackupAt)}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListPanel>

      <SectionHeader title="Privacy" />
      <ListPanel>
        <AnalyticsRow />
        <ListRow
          icon="trash-can-outline"
          iconColor={colors.loss}
          title="Delete all data"
          titleColor={colors.loss}
          subtitle="Cards, sales, photos and settings"
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </ListPanel>

      <AppText variant="caption" color={colors.textSecondary} align="center" style={styles.version}>
        {displayName} {version} · Your cards stay on this phone
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm },
});

export default SettingsScreen;
