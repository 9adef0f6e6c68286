import type { ViewStyle } from 'react-native';

import { sizes } from '@/design-system';

/** Centres a control's content in an area of at least the minimum touch size. */
export const touchTargetStyle: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};
