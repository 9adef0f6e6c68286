import type { Receivable, Repayment } from '@/generated/api';

import { compareDates, NO_DATE_SORT_KEY } from './dates';
import { subtractAmounts, sumAmounts } from './money';

export interface ReceivableBalance {
  receivable: Receivable;
  repaidMinor: number;
  /** Zero once the receivable is settled or repaid in full. */
  balanceMinor: number;
}

export interface PersonBalance {
  personName: string;
  balanceMinor: number;
  receivables: ReceivableBalance[];
}

export function getReceivableBalance(
  receivable: Receivable,
  repayments: readonly Repayment[],
): ReceivableBalance {
  const repaidMinor = sumAmounts(
    repayments
      .filter((repayment) => repayment.receivableId === receivable.id && !repayment.deletedAt)
      .map((repayment) => repayment.amountMinor),
  );
  const unpaidMinor = Math.max(0, subtractAmounts(receivable.amountMinor, repaidMinor));
  return { receivable, repaidMinor, balanceMinor: receivable.settled ? 0 : unpaidMinor };
}

/** Returns the receivables with a balance, sorted by due date, those with none last. */
export function listOpenReceivables(
  receivables: readonly Receivable[],
  repayments: readonly Repayment[],
): ReceivableBalance[] {
  return receivables
    .filter((receivable) => !receivable.deletedAt)
    .sort((a, b) => compareDates(a.dueDate ?? NO_DATE_SORT_KEY, b.dueDate ?? NO_DATE_SORT_KEY))
    .map((receivable) => getReceivableBalance(receivable, repayments))
    .filter(({ balanceMinor }) => balanceMinor > 0);
}

/** Groups `balances` by case-insensitive person name, largest total first. */
export function groupBalancesByPerson(balances: readonly ReceivableBalance[]): PersonBalance[] {
  const personByName = new Map<string, PersonBalance>();
  for (const balance of balances) {
    const personName = balance.receivable.personName.trim();
    const key = personName.toLowerCase();
    const person = personByName.get(key) ?? { personName, balanceMinor: 0, receivables: [] };
    person.balanceMinor = sumAmounts([person.balanceMinor, balance.balanceMinor]);
    person.receivables.push(balance);
    personByName.set(key, person);
  }
  return [...personByName.values()].sort((a, b) => b.balanceMinor - a.balanceMinor);
}
