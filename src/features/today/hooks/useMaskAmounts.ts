import { useStore } from 'zustand';

import { useFormatAmount } from '@/components';
import { useServices } from '@/services';

const AMOUNT_PATTERN = /Rp ?\d+([.,]\d+)*/g;

/** Returns a function that hides the amounts within a text while amounts are masked. */
export function useMaskAmounts(): (text: string) => string {
  const isMasked = useStore(useServices().preferences, (state) => state.areAmountsMasked);
  const formatAmount = useFormatAmount();
  return (text) => (isMasked ? text.replace(AMOUNT_PATTERN, formatAmount(0)) : text);
}
