import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconTile from '../IconTile';

const SelectOption = ({ option, isSelected }) => (
  <View style={styles.option}>
    {option.icon && <IconTile icon={option.icon} color={option.iconColor} size={32} />}
    <AppText
      variant="input"
      color={isSelected ? colors.accent : colors.text}
      numberOfLines={2}
      style={styles.label}
    >
      {option.label}
    </AppText>
    {isSelected && <Icon name="check" color={colors.accent} />}
    {Boolean(option.detail) && (
      <AppText variant="rowAmount" color={option.detailColor}>
        {option.detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
  },
  label: { flex: 1 },
});

export default SelectOption;
