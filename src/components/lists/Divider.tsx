import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Box } from '@/design-system';

interface DividerProps {
  inset?: number;
  style?: ViewStyle;
}

export function Divider({ inset = 0, style }: DividerProps): ReactElement {
  return (
    <Box
      background="border"
      style={[{ height: StyleSheet.hairlineWidth, marginLeft: inset }, style]}
    />
  );
}
