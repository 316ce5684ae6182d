import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { colors } from '../../../theme/theme';
import { joinLabelParts } from '../../../utils/text';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { describeEntry } from '../activityText';
import { EVENT_APPEARANCE } from '../eventAppearance';

const ActivityRow = ({ event, card, timestampText, onOpenCard }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const { icon, color } = EVENT_APPEARANCE[event.type];
  const { description, amountText, amountColor, iconColor } = describeEntry(
    { event, card },
    currencySymbol,
  );
  const labelParts = [card.playerName, description, amountText, timestampText];

  return (
    <ListRow
      icon={icon}
      iconColor={iconColor ?? color}
      title={card.playerName}
      subtitle={description}
      numberOfLines={1}
      trailing={
        <View style={styles.trailing}>
          {amountText && (
            <AppText variant="rowAmount" color={amountColor}>
              {amountText}
            </AppText>
          )}
          <AppText variant="caption" color={colors.textSecondary}>
            {timestampText}
          </AppText>
        </View>
      }
      hasChevron={false}
      aria-label={joinLabelParts(labelParts)}
      onPress={() => onOpenCard(card.id)}
    />
  );
};

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});

export default memo(ActivityRow);
