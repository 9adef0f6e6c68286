import type { ViewStyle } from 'react-native';

import { sizes } from '@/design-system';

/** Centres a control's content in an area of at least the minimum touch size. */
export const touchTargetStyle: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};

/** Lets a grid extend into the gutters if its columns would be narrower than the touch size. */
export function getTouchGridStyle(columnCount: number): ViewStyle {
  return { alignSelf: 'center', width: '100%', minWidth: columnCount * sizes.touchTarget };
}
