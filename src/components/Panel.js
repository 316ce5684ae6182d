import { StyleSheet, View } from 'react-native';
import { spacing, surfaces } from '../theme/theme';

const Panel = ({ style, ...viewProps }) => <View style={[styles.panel, style]} {...viewProps} />;

const styles = StyleSheet.create({
  panel: { ...surfaces.panel, gap: spacing.sm, padding: spacing.panel },
});

export default Panel;
