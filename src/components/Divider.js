import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: 1 },
});

export default Divider;
