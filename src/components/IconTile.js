import { StyleSheet, View } from 'react-native';
import { addOpacity, colors } from '../theme/theme';
import Icon from './Icon';

/** A tinted rounded square around `icon`, or around `children` when there is no icon. */
const IconTile = ({ icon, color = colors.accent, size = 38, children }) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size, borderRadius: size * 0.3, backgroundColor: addOpacity(color) },
    ]}
  >
    {icon ? <Icon name={icon} size={Math.round(size * 0.52)} color={color} /> : children}
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
