import { StyleSheet } from 'react-native';
import { colors } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TextButton = ({ label, onPress, isDisabled, style }) => (
  <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
    <AppText variant="control" color={colors.accent}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default TextButton;
