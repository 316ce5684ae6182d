import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { colors, sizes, spacing } from '../../../theme/theme';
import { formatInteger } from '../../../utils/formatText';
import CardThumbnail from '../../photos/components/CardThumbnail';
import WideTile from './WideTile';

const THUMBNAIL_WIDTH = 35;

const InventoryCountTile = ({ totals, cards, onPress }) => {
  const countText = formatInteger(totals.inventoryCount);
  const listedText = `${formatInteger(totals.listedCount)} listed`;

  return (
    <WideTile
      aria-label={`Inventory Count, ${countText}`}
      aria-valuetext={listedText}
      onPress={onPress}
    >
      <View>
        <AppText variant="caption" color={colors.textSecondary}>
          Inventory Count
        </AppText>
        <View style={styles.counts}>
          <AppText variant="value">{countText}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {`· ${listedText}`}
          </AppText>
        </View>
      </View>
      <View style={styles.thumbnails}>
        {cards.map((card) => (
          <CardThumbnail key={card.id} card={card} width={THUMBNAIL_WIDTH} />
        ))}
      </View>
      <Icon name="chevron-right" color={colors.placeholder} />
    </WideTile>
  );
};

const styles = StyleSheet.create({
  counts: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.xs },
  // A thumbnail that does not fit wraps to a second line, which the fixed height clips.
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    height: THUMBNAIL_WIDTH / sizes.cardAspectRatio,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
});

export default InventoryCountTile;
