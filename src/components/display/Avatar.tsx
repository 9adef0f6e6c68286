import type { ReactElement } from 'react';

import { Box, Text } from '@/design-system';

const AVATAR_TONES = ['accent', 'info', 'violet', 'warning'] as const;

/** Shows the initials of `name` in a tone that is stable for that name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const normalizedName = name.trim().toUpperCase();
  const initials = normalizedName
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('');
  const checksum = [...normalizedName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
  return (
    <Box
      aria-hidden
      align="center"
      justify="center"
      radius="full"
      background={`${tone}Tint`}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </Box>
  );
}
