import { StyleSheet, View } from 'react-native';
import { addOpacity, colors, spacing } from '../theme/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Panel from './Panel';

/** An inline warning. `children` are the actions that resolve it. */
const Notice = ({ message, icon = 'alert-outline', color = colors.warning, children }) => (
  <Panel style={{ backgroundColor: addOpacity(color, 0.08), borderColor: addOpacity(color, 0.4) }}>
    <View accessible role="alert" style={styles.row}>
      <IconTile icon={icon} color={color} />
      <AppText style={styles.message}>{message}</AppText>
    </View>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

export default Notice;
