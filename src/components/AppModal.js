import { StyleSheet } from 'react-native';
// The only import of react-native-modal, which calls InteractionManager, removed in React Native 0.87.
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors } from '../theme/theme';
import KeyboardSafeView from './KeyboardSafeView';
import { useIsMotionReduced } from './MotionContext';
import ToastHost from './ToastHost';

const ANIMATIONS = {
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  slide: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
};

/**
 * The base of sheets, dialogs and the photo viewer. `children` are mounted only while it shows.
 * `onClose` requests closing. iOS can present another modal, the camera or the share sheet only
 * from `onHidden`.
 */
const AppModal = ({
  isVisible,
  onClose,
  onShown,
  onHidden,
  animation = 'fade',
  contentStyle,
  children,
}) => {
  const frame = useSafeAreaFrame();
  // react-native-animatable treats a duration of 0 as its default of one second.
  const durationMs = useIsMotionReduced() ? 1 : 200;

  return (
    <Modal
      {...ANIMATIONS[animation]}
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalShow={onShown}
      onModalHide={onHidden}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardSafeView style={contentStyle}>{children}</KeyboardSafeView>
      <ToastHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
});

export default AppModal;
