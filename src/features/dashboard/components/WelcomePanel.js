import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import MessageView from '../../../components/MessageView';
import Panel from '../../../components/Panel';
import TextButton from '../../../components/TextButton';
import { radii, spacing } from '../../../theme/theme';

const WelcomePanel = ({ onAddCard, onImport }) => (
  <Panel style={styles.panel}>
    <MessageView
      title="Know what every flip made"
      message="Log what you paid. See your profit after fees before you sell."
      style={styles.message}
    >
      <Button label="Add your first card" icon="plus" onPress={onAddCard} />
      <TextButton label="Import a spreadsheet" onPress={onImport} />
    </MessageView>
  </Panel>
);

const styles = StyleSheet.create({
  panel: { borderRadius: radii.dialog, paddingBottom: 0 },
  message: { paddingBottom: 0, paddingTop: spacing.xs },
});

export default WelcomePanel;
