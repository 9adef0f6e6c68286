import { parseAmountInput } from '@/domain/money';
import type { Category, Transaction } from '@/generated/api';
import { zCategory } from '@/generated/api/zod.gen';

import { getDisplayCategory } from './categories';
import { sortNewestFirst } from './sortNewestFirst';

const AMOUNT_TERM_PATTERN = /^(rp)?[\d.,]+$/;

/** Returns each date with its transactions, newest first. */
export function groupByDate(transactions: readonly Transaction[]): [string, Transaction[]][] {
  const transactionsByDate = new Map<string, Transaction[]>();
  for (const transaction of sortNewestFirst(transactions)) {
    const group = transactionsByDate.get(transaction.date) ?? [];
    group.push(transaction);
    transactionsByDate.set(transaction.date, group);
  }
  return [...transactionsByDate];
}

/** Each term of `query` must be in the description, start the category's label or equal the amount. */
export function searchTransactions(
  transactions: readonly Transaction[],
  query: string,
  getCategoryLabel: (category: Category) => string,
): Transaction[] {
  const terms = (query.toLowerCase().match(/\S+/g) ?? []).map((text) => ({
    text,
    amountMinor: AMOUNT_TERM_PATTERN.test(text) ? parseAmountInput(text) : null,
    categories: zCategory.options.filter((category) =>
      getCategoryLabel(category)
        .toLowerCase()
        .split(' ')
        .some((word) => word.startsWith(text)),
    ),
  }));
  if (terms.length === 0) return [];
  return transactions.filter((transaction) => {
    const description = transaction.description.toLowerCase();
    return terms.every(
      ({ text, amountMinor, categories }) =>
        description.includes(text) ||
        Math.abs(transaction.amountMinor) === amountMinor ||
        categories.includes(getDisplayCategory(transaction)),
    );
  });
}
