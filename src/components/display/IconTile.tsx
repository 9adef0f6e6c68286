import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box, Icon, type Tone } from '@/design-system';

const TILE_SIZES = {
  small: { side: 32, iconSize: 16, radius: 'small' },
  regular: { side: 40, iconSize: 20, radius: 'control' },
  large: { side: 72, iconSize: 32, radius: 'sheet' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const { side, iconSize, radius } = TILE_SIZES[size];
  return (
    <Box
      align="center"
      justify="center"
      background={`${tone}Tint`}
      radius={radius}
      style={{ width: side, height: side }}
    >
      <Icon icon={icon} size={iconSize} color={tone} />
    </Box>
  );
}
