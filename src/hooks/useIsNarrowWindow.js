import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_NARROW_WIDTH = 290;

/** Returns the width of a window that fits as much text at the default font size. */
function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether a small phone or a large system font leaves little width for text. */
export const useIsNarrowWindow = () => useScaledWindowWidth() < MIN_REGULAR_WIDTH;

/** Like useIsNarrowWindow, for a small phone and a large font together. */
export const useIsVeryNarrowWindow = () => useScaledWindowWidth() < MIN_NARROW_WIDTH;
