import Svg, { Path, Rect } from 'react-native-svg';
import { addOpacity, colors } from '../theme/theme';

const FRONT_CARD = { x: 42, y: 2, width: 76, height: 106, rx: 9 };
const BACK_CARD = {
  y: 18,
  width: 66,
  height: 92,
  rx: 8,
  fill: colors.input,
  stroke: colors.borderStrong,
};

const CardStackArt = () => (
  <Svg width={160} height={120} aria-hidden>
    <Rect {...BACK_CARD} x={15} transform="rotate(-14 48 64)" />
    <Rect {...BACK_CARD} x={79} transform="rotate(14 112 64)" />
    <Rect {...FRONT_CARD} fill={colors.panel} />
    <Rect {...FRONT_CARD} fill={addOpacity(colors.accent)} stroke={colors.accent} strokeWidth={2} />
    <Path
      d="M58 62l16-18 11 11 17-21M88 33h15v14M57 84h46M57 93h26"
      fill="none"
      stroke={colors.accent}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={4}
    />
  </Svg>
);

export default CardStackArt;
