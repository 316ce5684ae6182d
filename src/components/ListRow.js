import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row of a ListPanel: an `icon` tile or a `leading` element, `children` or a title with an optional
 * subtitle, and a `trailing` element. `numberOfLines` truncates both texts. With `onPress` it is a
 * button, and other props go to Touchable.
 */
const ListRow = ({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...touchableProps
}) => {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        {children ?? (
          <AppText variant="row" color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color={colors.placeholder} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});

export default ListRow;
