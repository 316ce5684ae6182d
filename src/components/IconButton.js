import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, onPress, color }) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={22} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radii.button,
    justifyContent: 'center',
  },
});

export default IconButton;
