import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/design-system';

/** Includes the bottom safe area. */
export function useTabBarHeight(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom;
}
