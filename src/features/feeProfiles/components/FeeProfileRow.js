import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import RowSummary from '../../../components/RowSummary';
import Touchable from '../../../components/Touchable';
import { useIsVeryNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { colors, spacing } from '../../../theme/theme';
import { joinLabelParts } from '../../../utils/formatText';
import { findProfileDefaults } from '../builtInProfiles';
import { formatExamplePayout } from '../examplePayout';
import { formatFeeRate } from '../feeText';

const FeeProfileRow = ({ profile, currencySymbol, onPress }) => {
  const isVeryNarrow = useIsVeryNarrowWindow();
  const [initial] = profile.name;
  const tileColor = profile.archived ? colors.textSecondary : colors.accent;
  const rateText = formatFeeRate(profile, currencySymbol);
  const payout = formatExamplePayout(profile, currencySymbol);
  const note = findProfileDefaults(profile.id)?.note;
  const labelParts = [profile.name, rateText, `${payout.amount} ${payout.caption}`, note];

  return (
    <Touchable aria-label={joinLabelParts(labelParts)} onPress={onPress} style={styles.row}>
      {!isVeryNarrow && (
        <IconTile color={tileColor}>
          <AppText variant="row" color={tileColor}>
            {initial}
          </AppText>
        </IconTile>
      )}
      <View style={styles.texts}>
        <RowSummary
          title={profile.name}
          amount={payout.amount}
          subtitle={rateText}
          caption={payout.caption}
          shouldWrapSubtitle
        />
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
    gap: spacing.md,
    marginRight: -spacing.sm,
    paddingVertical: spacing.stack,
  },
  texts: { flex: 1, gap: spacing.xxs, marginRight: -spacing.sm },
});

export default FeeProfileRow;
