import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the home bar, or 0 on a tab, where the tab bar already clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}
