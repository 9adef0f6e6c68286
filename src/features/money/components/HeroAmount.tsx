import type { ReactElement } from 'react';

import { Amount } from '@/components';
import { Box, Text } from '@/design-system';

interface HeroAmountProps {
  label: string;
  amountMinor: number;
}

/** A secondary figure on a hero card. Several share a wrapping Row. */
export function HeroAmount({ label, amountMinor }: HeroAmountProps): ReactElement {
  return (
    <Box accessible style={{ flexGrow: 1 }}>
      <Text variant="caption" color="onHeroSecondary">
        {label}
      </Text>
      <Amount amountMinor={amountMinor} color="onHero" isTabular={false} />
    </Box>
  );
}
