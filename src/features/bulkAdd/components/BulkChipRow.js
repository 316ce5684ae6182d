import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ChipRow from '../../../components/ChipRow';
import Icon from '../../../components/Icon';
import { colors, sizes, spacing } from '../../../theme/theme';
import { getFormValues } from '../../cardForm/cardFormValues';
import { useSuggestionChips } from '../../cardForm/useSuggestionChips';
import { formatCardSet } from '../../cards/cardText';
import { selectLastBatchCard } from '../bulkAddSelectors';

const COPIED_FIELDS = ['year', 'brand', 'cardType'];

/** "Same as last" and the suggestions, in a row of constant height so that the fields do not move. */
const BulkChipRow = ({ cardForm }) => {
  const lastCard = useSelector(selectLastBatchCard);
  const suggestionChips = useSuggestionChips(cardForm);
  const lastCardSet = lastCard && formatCardSet(lastCard);

  function copyLastCardSet() {
    const lastValues = getFormValues(lastCard);
    for (const name of COPIED_FIELDS) {
      cardForm.form.setValue(name, lastValues[name], { shouldValidate: true });
    }
  }

  const sameAsLastChip = {
    label: suggestionChips.length > 0 ? 'Same as last' : `Same as last: ${lastCardSet}`,
    icon: 'history',
    iconColor: colors.accent,
    onPress: copyLastCardSet,
  };
  const chips = lastCardSet ? [sameAsLastChip, ...suggestionChips] : suggestionChips;

  if (chips.length > 0) {
    return <ChipRow chips={chips} />;
  }
  return (
    <View style={styles.hint}>
      <Icon name="pin" size={13} color={colors.accent} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.hintText}>
        Sport, condition and date carry over.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hint: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
    minHeight: sizes.touchTarget,
  },
  hintText: { flex: 1 },
});

export default BulkChipRow;
