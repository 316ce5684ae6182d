import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import { colors, spacing } from '../../../theme/theme';
import { joinLabelParts } from '../../../utils/text';
import { findProfileDefaults } from '../builtInProfiles';
import { formatExamplePayout } from '../examplePayout';
import { formatFeeRate } from '../feeText';

const FeeProfileRow = ({ profile, currencySymbol, onPress }) => {
  const [initial] = profile.name;
  const tileColor = profile.archived ? colors.textSecondary : colors.accent;
  const rateText = formatFeeRate(profile, currencySymbol);
  const payout = formatExamplePayout(profile, currencySymbol);
  const note = findProfileDefaults(profile.id)?.note;
  const labelParts = [profile.name, rateText, `${payout.amount} ${payout.caption}`, note];

  return (
    <Touchable aria-label={joinLabelParts(labelParts)} onPress={onPress} style={styles.row}>
      <IconTile color={tileColor}>
        <AppText variant="row" color={tileColor}>
          {initial}
        </AppText>
      </IconTile>
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="row" numberOfLines={1} style={styles.leadingText}>
            {profile.name}
          </AppText>
          <AppText variant="rowAmount">{payout.amount}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.leadingText}>
            {rateText}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {payout.caption}
          </AppText>
        </View>
        {note && (
          <AppText variant="caption" color={colors.placeholder}>
            {note}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color={colors.placeholder} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginRight: -spacing.sm,
    paddingVertical: spacing.stack,
  },
  texts: { flex: 1, gap: spacing.xxs, marginLeft: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  leadingText: { flex: 1 },
});

export default FeeProfileRow;
