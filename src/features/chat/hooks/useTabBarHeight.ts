import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/design-system';

/** The distance from the composer to the bottom of the screen, which the keyboard covers first. */
export function useTabBarHeight(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom;
}
