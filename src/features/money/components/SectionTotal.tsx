import type { ReactElement } from 'react';

import { Amount } from '@/components';

export function SectionTotal({ amountMinor }: { amountMinor: number }): ReactElement | null {
  if (amountMinor === 0) return null;
  return <Amount amountMinor={amountMinor} variant="caption" color="textSecondary" />;
}
