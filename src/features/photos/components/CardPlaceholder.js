import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { addOpacity, sizes, sportColors } from '../../../theme/theme';
import { getInitials } from '../../../utils/formatText';
import { SPORT_ICONS } from '../../cards/cardModel';

const MIN_WIDTH_FOR_INITIALS = 44;

/** The face of a card without a photo: its sport's tint and icon, and the player's initials. */
const CardPlaceholder = ({ card, width, children }) => {
  const color = sportColors[card.sport];
  const fontSize = Math.round(width * 0.28);
  const faceStyle = {
    width,
    height: width / sizes.cardAspectRatio,
    backgroundColor: addOpacity(color),
    borderColor: addOpacity(color, 0.35),
    borderRadius: 3 + width * 0.05,
  };

  return (
    <View testID="card-placeholder" style={[styles.face, faceStyle]}>
      <Icon name={SPORT_ICONS[card.sport]} size={Math.round(6 + width * 0.3)} color={color} />
      {width >= MIN_WIDTH_FOR_INITIALS && (
        <AppText
          aria-hidden
          allowFontScaling={false}
          variant="heading"
          color={color}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(card.playerName)}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  face: { alignItems: 'center', borderWidth: 1, justifyContent: 'center' },
});

export default CardPlaceholder;
