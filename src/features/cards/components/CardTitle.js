import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, spacing } from '../../../theme/theme';
import { formatCardSet } from '../cardText';
import StatusBadge from './StatusBadge';

const MAX_TITLE_LENGTH = 28;

const CardTitle = ({ card }) => {
  const cardSet = formatCardSet(card);
  return (
    <View>
      <View style={styles.nameRow}>
        <AppText
          role="heading"
          variant={card.playerName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          style={styles.name}
        >
          {card.playerName}
        </AppText>
        <StatusBadge status={card.status} />
      </View>
      {cardSet !== '' && <AppText color={colors.textSecondary}>{cardSet}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  // The badge moves above a name that needs the full width.
  nameRow: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
});

export default CardTitle;
