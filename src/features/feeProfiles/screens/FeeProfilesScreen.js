import partition from 'lodash/partition';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListPanel from '../../../components/ListPanel';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import Sheet from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors, spacing } from '../../../theme/theme';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import FeeProfileForm from '../components/FeeProfileForm';
import FeeProfileRow from '../components/FeeProfileRow';
import { selectFeeProfiles } from '../feeProfilesSlice';

const FeeProfilesScreen = ({ navigation }) => {
  const profiles = useSelector(selectFeeProfiles);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const sheet = useDisclosure();
  const [editedProfile, setEditedProfile] = useState(null);
  const [archivedProfiles, activeProfiles] = partition(profiles, 'archived');

  function openSheet(profile) {
    setEditedProfile(profile);
    sheet.open();
  }

  const renderRow = (profile) => (
    <FeeProfileRow
      key={profile.id}
      profile={profile}
      currencySymbol={currencySymbol}
      onPress={() => openSheet(profile)}
    />
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title="Fee profiles" onBack={navigation.goBack} />}
        footer={
          <Button
            label="Add custom platform"
            icon="plus"
            variant="secondary"
            onPress={() => openSheet(null)}
          />
        }
      >
        <View style={styles.hintRow}>
          <Icon name="information-outline" color={colors.textSecondary} />
          <AppText color={colors.textSecondary} style={styles.hint}>
            Check the platform's current fees.
          </AppText>
        </View>
        <ListPanel>{activeProfiles.map(renderRow)}</ListPanel>
        {archivedProfiles.length > 0 && (
          <>
            <SectionHeader title="Archived" />
            <ListPanel>{archivedProfiles.map(renderRow)}</ListPanel>
          </>
        )}
      </Screen>
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close}>
        <FeeProfileForm
          profile={editedProfile}
          profiles={profiles}
          currencySymbol={currencySymbol}
          onClose={sheet.close}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  hintRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  hint: { flex: 1 },
});

export default FeeProfilesScreen;
