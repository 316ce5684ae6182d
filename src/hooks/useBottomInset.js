import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 above the tab bar, which already pads for it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}
