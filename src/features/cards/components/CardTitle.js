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
  nameRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default CardTitle;
