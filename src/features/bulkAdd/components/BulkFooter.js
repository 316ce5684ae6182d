import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { colors, spacing } from '../../../theme/theme';

const BulkFooter = ({ addedCount, isBusy, onSave }) => (
  <View style={styles.footer}>
    <AppText variant="rowAmount" align="center" style={styles.counter}>
      <AppText variant="rowAmount" color={colors.accent}>
        {addedCount}
      </AppText>{' '}
      added
    </AppText>
    <Button label="Save & Next" isBusy={isBusy} onPress={onSave} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  counter: { minWidth: 76 },
  button: { flex: 1 },
});

export default BulkFooter;
