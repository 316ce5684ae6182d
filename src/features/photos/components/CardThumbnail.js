import { Image, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../theme/theme';
import { getThumbnailPath } from '../photoPaths';
import { usePhotoUri } from '../usePhotoUri';
import CardPlaceholder from './CardPlaceholder';

const CardThumbnail = ({ card, width }) => {
  const uri = usePhotoUri(card.photoPath && getThumbnailPath(card.photoPath));
  if (uri === null) {
    return <CardPlaceholder card={card} width={width} />;
  }
  return (
    <Image
      testID="card-thumbnail"
      source={{ uri }}
      style={[styles.image, { width, height: width / sizes.cardAspectRatio }]}
    />
  );
};

const styles = StyleSheet.create({
  image: { backgroundColor: colors.input, borderRadius: radii.thumbnail },
});

export default CardThumbnail;
