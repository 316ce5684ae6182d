import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Badge from '../../../components/Badge';
import OptionSheet from '../../../components/OptionSheet';
import Touchable from '../../../components/Touchable';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors, sizes, spacing, sportColors } from '../../../theme/theme';
import { getPhotoOptions } from '../photoOptions';
import { usePhotoUri } from '../usePhotoUri';
import CardPlaceholder from './CardPlaceholder';
import PhotoErrorNotice from './PhotoErrorNotice';
import PhotoViewer from './PhotoViewer';
import RadialBackground from './RadialBackground';
import UncroppedPhoto from './UncroppedPhoto';

const WINDOW_HEIGHT_FRACTION = 0.29;

/** The whole photo of `card`, which opens full screen, or a placeholder that adds one. */
const PhotoHeader = ({ card, photoCapture }) => {
  const uri = usePhotoUri(card.photoPath);
  const viewer = useDisclosure();
  const sourceSheet = useDisclosure();
  const windowSize = useWindowDimensions();
  const height = Math.round(windowSize.height * WINDOW_HEIGHT_FRACTION);

  return (
    <>
      <View style={styles.header}>
        <RadialBackground color={sportColors[card.sport]} />
        {uri ? (
          <Touchable aria-label="View photo" onPress={viewer.open}>
            <UncroppedPhoto
              uri={uri}
              maxWidth={windowSize.width - 2 * spacing.gutter}
              maxHeight={height}
            />
          </Touchable>
        ) : (
          <Touchable
            aria-label="Add photo"
            aria-busy={photoCapture.isBusy}
            onPress={sourceSheet.open}
            style={styles.placeholderButton}
          >
            <CardPlaceholder card={card} width={height * sizes.cardAspectRatio}>
              <View style={styles.prompt}>
                {photoCapture.isBusy ? (
                  <ActivityIndicator color={colors.text} />
                ) : (
                  <Badge icon="camera-plus-outline" label="Add photo" />
                )}
              </View>
            </CardPlaceholder>
          </Touchable>
        )}
        <PhotoViewer isVisible={viewer.isVisible} uri={uri} onClose={viewer.close} />
        <OptionSheet
          isVisible={sourceSheet.isVisible}
          title="Card photo"
          options={getPhotoOptions(photoCapture)}
          onClose={sourceSheet.close}
        />
      </View>
      <PhotoErrorNotice photoCapture={photoCapture} />
    </>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  placeholderButton: { backgroundColor: colors.page, borderRadius: spacing.md },
  prompt: { marginTop: spacing.sm },
});

export default PhotoHeader;
