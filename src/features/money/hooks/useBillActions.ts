import { useToast } from '@/components';
import { createBillPayment, getBillPaymentId, type BillPeriod } from '@/domain/bills';
import { useDeleteWithUndo } from '@/features/records';
import { useFormat, useTranslation } from '@/i18n';
import { getNow, useAccount } from '@/services';

interface BillActions {
  setPaid: (period: BillPeriod, isPaid: boolean) => void;
}

export function useBillActions(): BillActions {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormat();
  const { writer } = useAccount();
  const { showToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();

  function setPaid({ bill, month }: BillPeriod, isPaid: boolean): void {
    const paymentIds = [getBillPaymentId(bill.id, month)];
    const names = { name: bill.name, month: formatMonth(month, 'long') };
    if (!isPaid) return deleteWithUndo('billPayment', paymentIds, t('bills.markedUnpaid', names));
    writer.saveRecord('billPayment', createBillPayment(bill.id, month, getNow()));
    showToast({
      message: t('bills.markedPaid', names),
      onUndo: () => writer.deleteRecords('billPayment', paymentIds),
    });
  }

  return { setPaid };
}
