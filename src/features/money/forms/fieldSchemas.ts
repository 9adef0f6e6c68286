import { z } from 'zod';

import { zPositiveAmount, zTitle } from '@/generated/api/zod.gen';

export const titleSchema = z.string().trim().pipe(zTitle);

/** An empty amount field is null. */
export const amountSchema = z.number().nullable().pipe(zPositiveAmount);

/** A form edits a signed amount as a sign and a positive amount. */
export const signSchema = z.literal([1, -1]);

/** Returns the amount field's initial value. A draft has the amount 0. */
export function toAmountValue(amountMinor: number): number | null {
  return Math.abs(amountMinor) || null;
}
