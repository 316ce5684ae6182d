import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, spacing } from '../../../theme/theme';
import { formatShortMonth } from '../../../utils/dates';

const MonthLabel = ({ month, isSelected = false }) => (
  <AppText
    variant={isSelected ? 'segment' : 'caption'}
    color={isSelected ? colors.text : colors.textSecondary}
    align="center"
    style={styles.label}
  >
    {formatShortMonth(month)}
  </AppText>
);

const styles = StyleSheet.create({
  label: { marginBottom: spacing.xxs, marginTop: spacing.sm },
});

export default MonthLabel;
