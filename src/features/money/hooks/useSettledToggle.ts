import type { ComponentProps } from 'react';

import { useToast, type Checkbox } from '@/components';
import type { ReceivableBalance } from '@/domain/receivables';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

/** Returns the props of a Checkbox or Toggle that settles a receivable, with Undo. */
export function useSettledToggle({
  receivable,
  repaidMinor,
  balanceMinor,
}: ReceivableBalance): ComponentProps<typeof Checkbox> {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  const { showToast } = useToast();
  const { id, personName, purpose, amountMinor } = receivable;

  function setSettled(settled: boolean): void {
    writer.updateRecords('receivable', [id], { settled });
  }

  return {
    label: t('receivables.settledToggle', {
      name: purpose ? `${personName}, ${purpose}` : personName,
    }),
    isChecked: balanceMinor === 0,
    // A receivable that is repaid in full reopens only when a repayment or its amount changes.
    disabled: repaidMinor >= amountMinor,
    onChange: (isSettled) => {
      setSettled(isSettled);
      showToast({
        message: t(isSettled ? 'receivables.markedSettled' : 'receivables.markedOpen', {
          name: personName,
        }),
        onUndo: () => setSettled(!isSettled),
      });
    },
  };
}
