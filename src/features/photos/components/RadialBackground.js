import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with `color` fading out from the centre. */
const RadialBackground = ({ color }) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id="radialBackground">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#radialBackground)" />
    </Svg>
  </View>
);

export default RadialBackground;
