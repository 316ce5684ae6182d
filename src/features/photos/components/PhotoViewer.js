import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image, StyleSheet, View } from 'react-native';
import AppModal from '../../../components/AppModal';
import IconButton from '../../../components/IconButton';
import { colors, spacing } from '../../../theme/theme';

const MAX_ZOOM = 4;

/** A full-screen photo with pinch and double-tap zoom. */
const PhotoViewer = ({ isVisible, uri, onClose }) => (
  <AppModal isVisible={isVisible} onClose={onClose} contentStyle={styles.page}>
    <View onAccessibilityEscape={onClose} style={styles.viewport}>
      <ReactNativeZoomableView
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={1}
        visualTouchFeedbackEnabled={false}
      >
        <Image
          accessible
          role="img"
          aria-label="Card photo"
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      </ReactNativeZoomableView>
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Close photo" onPress={onClose} />
      </View>
    </View>
  </AppModal>
);

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  viewport: { flex: 1 },
  image: { height: '100%', width: '100%' },
  closeButton: { position: 'absolute', right: spacing.gutter, top: spacing.sm },
});

export default PhotoViewer;
