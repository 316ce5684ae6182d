import { ActivityIndicator, StyleSheet } from 'react-native';
import CardStackArt from '../../../components/CardStackArt';
import Screen from '../../../components/Screen';
import { colors, spacing } from '../../../theme/theme';

const LoadingScreen = () => (
  <Screen contentStyle={styles.content}>
    <CardStackArt />
    <ActivityIndicator accessible aria-label="Opening your collection" color={colors.accent} />
  </Screen>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl, justifyContent: 'center' },
});

export default LoadingScreen;
