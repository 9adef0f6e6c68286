import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { createContext, type ReactElement } from 'react';

import { Text, type TextProps } from '@/design-system';
import { formatCompactRupiah, formatRupiah, maskAmounts, MASKED_AMOUNT } from '@/domain/money';
import { useFormat, useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { useUiContext } from '../useUiContext';

export interface AmountMask {
  areAmountsMasked: boolean;
  onAmountsMaskedChange: (areAmountsMasked: boolean) => void;
}

export const AmountMaskContext = createContext<AmountMask | null>(null);

/** Returns a formatter for amounts inside a sentence, which respects the mask. */
export function useFormatAmount(): (amountMinor: number) => string {
  const { areAmountsMasked } = useUiContext(AmountMaskContext);
  return areAmountsMasked ? () => MASKED_AMOUNT : formatRupiah;
}

/** Returns a function that hides the amounts in free text while amounts are masked. */
export function useMaskAmounts(): (text: string) => string {
  const { areAmountsMasked } = useUiContext(AmountMaskContext);
  return (text) => (areAmountsMasked ? maskAmounts(text) : text);
}

interface AmountProps extends Omit<TextProps, 'children'> {
  amountMinor: number;
  /** Prefixes a positive amount with "+". */
  hasPlusSign?: boolean;
  /** Abbreviates the amount, as in "Rp1,2 jt". */
  isCompact?: boolean;
}

export function Amount({
  amountMinor,
  hasPlusSign,
  isCompact,
  ...textProps
}: AmountProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { areAmountsMasked } = useUiContext(AmountMaskContext);
  const sign = hasPlusSign && amountMinor > 0 ? '+' : '';
  const digits = isCompact ? formatCompactRupiah(amountMinor, language) : formatRupiah(amountMinor);
  return (
    <Text
      aria-label={areAmountsMasked ? t('amounts.hidden') : undefined}
      weight="semibold"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {areAmountsMasked ? MASKED_AMOUNT : sign + digits}
    </Text>
  );
}

export function AmountMaskButton(): ReactElement {
  const { t } = useTranslation();
  const { areAmountsMasked, onAmountsMaskedChange } = useUiContext(AmountMaskContext);
  return (
    <IconButton
      icon={areAmountsMasked ? EyeOff : Eye}
      label={t(areAmountsMasked ? 'amounts.show' : 'amounts.hide')}
      onPress={() => onAmountsMaskedChange(!areAmountsMasked)}
    />
  );
}
