import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { Box, useColors } from '@/design-system';

/** The app icon, as in assets/logo.svg: a "b" whose bowl is a speech bubble with a check mark. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Box accessible role="img" aria-label="Beres">
      <Svg width={size} height={size} viewBox="-14 -16 130 130">
        <Rect x={-14} y={-16} width={130} height={130} rx={32} fill={colors.hero} />
        <Path
          d="M22 19a8 8 0 0 1 16 0v12.5A30 30 0 1 1 52 88H26a4 4 0 0 1-4-4Z"
          fill={colors.heroAccent}
        />
        <Path
          d="m39 59 9 9 17-19"
          fill="none"
          stroke={colors.hero}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
}
