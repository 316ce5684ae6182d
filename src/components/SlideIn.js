import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from './MotionContext';

/** Fades and slides `children` down into position when it mounts. */
const SlideIn = ({ style, children }) => {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: 200, useNativeDriver: true }).start();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-16, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
};

export default SlideIn;
