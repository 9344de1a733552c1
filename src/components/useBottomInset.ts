import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MIN_BOTTOM_INSET = 16;
const CONTENT_GAP = 16;

/** Distance from the window's bottom edge that clears the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** Bottom padding that lets the last row scroll clear of the tab bar. */
export function useScrollBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + CONTENT_GAP + (isInsideTabs ? TAB_BAR_HEIGHT : 0);
}
