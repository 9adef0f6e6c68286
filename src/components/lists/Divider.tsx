import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/design-system';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return (
    <Box background="border" style={{ height: StyleSheet.hairlineWidth, marginLeft: inset }} />
  );
}
