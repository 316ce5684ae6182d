import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Panel from '../../../components/Panel';
import SectionHeader from '../../../components/SectionHeader';
import { colors, spacing } from '../../../theme/theme';

const ImportNotes = ({ notes }) => (
  <>
    <SectionHeader title="How it was read" />
    <Panel>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="information-outline" size={17} color={colors.info} />
          <AppText variant="caption" style={styles.text}>
            {note}
          </AppText>
        </View>
      ))}
    </Panel>
  </>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});

export default ImportNotes;
