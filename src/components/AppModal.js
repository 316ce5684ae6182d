import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet } from 'react-native';
// The only import of react-native-modal, which calls InteractionManager, removed in React Native 0.87.
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useModalLifecycle } from '../hooks/useModalLifecycle';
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
const AppModal = ({ isVisible, onClose, onHidden, animation = 'fade', contentStyle, children }) => {
  const frame = useSafeAreaFrame();
  // react-native-animatable treats a duration of 0 as its default of one second.
  const durationMs = useIsMotionReduced() ? 1 : 200;
  const lifecycleProps = useModalLifecycle(onHidden);

  return (
    <Modal
      {...ANIMATIONS[animation]}
      {...lifecycleProps}
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      // The default backdrop is an unlabelled, full-screen element for screen readers.
      customBackdrop={
        <Pressable accessible={false} aria-hidden onPress={onClose} style={styles.backdrop} />
      }
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      onBackButtonPress={onClose}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      {/* A modal covers the tab bar of the screen that renders it. */}
      <BottomTabBarHeightContext value={undefined}>
        <KeyboardSafeView style={[contentStyle, !isVisible && styles.closingContent]}>
          {children}
        </KeyboardSafeView>
      </BottomTabBarHeightContext>
      {isVisible && <ToastHost />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  // A tap during the exit animation would repeat or contradict the action that closed the modal.
  closingContent: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
});

export default AppModal;
