import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import CardStackArt from './CardStackArt';
import IconTile from './IconTile';

/** A centred empty or error state, under `icon` or the card illustration. `children` are actions. */
const MessageView = ({ title, message, icon, iconColor, style, children }) => (
  <View style={[styles.container, style]}>
    <View style={styles.art}>
      {icon ? <IconTile icon={icon} color={iconColor} size={72} /> : <CardStackArt />}
    </View>
    <AppText role="heading" variant="heading" align="center">
      {title}
    </AppText>
    <AppText color={colors.textSecondary} align="center" style={styles.message}>
      {message}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 6, justifyContent: 'center', paddingVertical: spacing.gutter },
  art: { alignItems: 'center', marginBottom: spacing.sm },
  message: { alignSelf: 'center', maxWidth: 288, width: '100%' },
  actions: { marginTop: spacing.md },
});

export default MessageView;
