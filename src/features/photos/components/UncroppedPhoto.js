import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radii, sizes } from '../../../theme/theme';

/** The whole photo with rounded corners, as large as `maxWidth` and `maxHeight` allow. */
const UncroppedPhoto = ({ uri, maxWidth, maxHeight }) => {
  const [aspectRatio, setAspectRatio] = useState(sizes.cardAspectRatio);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), noop);
  }, [uri]);

  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return (
    <Image
      testID="card-photo"
      source={{ uri }}
      resizeMode="contain"
      style={[styles.photo, { width, height: width / aspectRatio }]}
    />
  );
};

const styles = StyleSheet.create({
  photo: { borderRadius: radii.photo },
});

export default UncroppedPhoto;
