import { useToast } from '@/components';
import type { CategoryRule, Transaction } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useUnloadedMonths } from '@/services';

import { useCategoryLabel } from '../categories';

export interface CategoryRuleRequest extends Pick<CategoryRule, 'merchant' | 'category'> {
  /** Also recategorizes the merchant's stored transactions whose direction is `isMoneyIn`. */
  includesPast: boolean;
  isMoneyIn: boolean;
}

/** Returns a function that replaces a merchant's category rule and offers Undo. */
export function useSaveCategoryRule(): (request: CategoryRuleRequest) => void {
  const { t } = useTranslation('money');
  const { writer, database } = useAccount();
  const { showToast } = useToast();
  const getCategoryLabel = useCategoryLabel();
  const unloadedMonths = useUnloadedMonths('transaction');

  async function listAffectedTransactions(request: CategoryRuleRequest): Promise<Transaction[]> {
    if (!request.includesPast) return [];
    await database.loadMonths('transaction', unloadedMonths);
    return database
      .listRecords('transaction')
      .filter(
        ({ merchant, category }) => merchant === request.merchant && category !== request.category,
      )
      .filter(({ amountMinor }) => (request.isMoneyIn ? amountMinor > 0 : amountMinor < 0));
  }

  async function saveRule(request: CategoryRuleRequest): Promise<void> {
    const { merchant, category } = request;
    const transactions = await listAffectedTransactions(request);
    const rule = { ...writer.createBaseFields(), merchant, category };
    const replacedRuleIds = database
      .listRecords('categoryRule')
      .filter((other) => other.merchant === merchant)
      .map(({ id }) => id);
    writer.deleteRecords('categoryRule', replacedRuleIds);
    writer.createRecords('categoryRule', [rule]);
    writer.updateRecords(
      'transaction',
      transactions.map(({ id }) => id),
      { category },
    );
    showToast({
      message: t('categoryRules.saved', { category: getCategoryLabel(category) }),
      onUndo: () => {
        writer.deleteRecords('categoryRule', [rule.id]);
        writer.restoreRecords('categoryRule', replacedRuleIds);
        writer.saveRecords('transaction', transactions);
      },
    });
  }

  return (request) => {
    saveRule(request).catch(() => showToast({ message: t('categoryRules.failed'), isError: true }));
  };
}
