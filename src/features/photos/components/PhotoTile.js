import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { addOpacity, colors, radii, sizes } from '../../../theme/theme';

/** A form's photo preview, or a dashed slot when `uri` is null. */
const PhotoTile = ({ uri, width, label, isBusy, onPress }) => (
  <Touchable
    aria-label={isBusy ? 'Saving photo' : label}
    aria-busy={isBusy}
    onPress={isBusy ? undefined : () => onPress()}
    style={[
      styles.tile,
      !uri && styles.emptyTile,
      { width, height: width / sizes.cardAspectRatio },
    ]}
  >
    {uri && <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
    {!uri && !isBusy && (
      <Icon name="camera-plus-outline" size={12 + width / 4} color={colors.accent} />
    )}
    {isBusy && (
      <View style={[StyleSheet.absoluteFill, styles.busyOverlay]}>
        <ActivityIndicator color={colors.accent} />
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radii.photo,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  emptyTile: {
    backgroundColor: addOpacity(colors.accent, 0.06),
    borderColor: addOpacity(colors.accent, 0.6),
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  busyOverlay: { backgroundColor: colors.backdrop, justifyContent: 'center' },
});

export default PhotoTile;
