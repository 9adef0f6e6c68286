import type { Category, Transaction } from '@/generated/api';

import { subtractAmounts, sumAmounts } from './money';

interface CategorySpending {
  category: Category;
  spentMinor: number;
}

export interface Spending {
  totalMinor: number;
  /** Positive amounts, largest first. */
  categories: CategorySpending[];
}

/**
 * Returns the category that `transaction` counts in, or null if it is not spending. Money received
 * in a spending category is a refund, except in `other`, where it may be unrecognized income.
 */
export function getSpendingCategory(transaction: Transaction): Category | null {
  const category = transaction.category ?? 'other';
  if (transaction.deletedAt || category === 'transfer' || category === 'income') return null;
  return category === 'other' && transaction.amountMinor > 0 ? null : category;
}

/** Sums spending by category. A refund reduces its category, to zero at most. */
export function summarizeSpending(transactions: readonly Transaction[]): Spending {
  const spentByCategory = new Map<Category, number>();
  for (const transaction of transactions) {
    const category = getSpendingCategory(transaction);
    if (!category) continue;
    const spentMinor = spentByCategory.get(category) ?? 0;
    spentByCategory.set(category, subtractAmounts(spentMinor, transaction.amountMinor));
  }
  const categories = [...spentByCategory]
    .map(([category, spentMinor]) => ({ category, spentMinor }))
    .filter(({ spentMinor }) => spentMinor > 0)
    .sort((a, b) => b.spentMinor - a.spentMinor);
  return { totalMinor: sumAmounts(categories.map(({ spentMinor }) => spentMinor)), categories };
}
