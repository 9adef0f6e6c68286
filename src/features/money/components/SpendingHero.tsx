import type { ReactElement } from 'react';

import { HeroFigure } from '@/components';
import { Row } from '@/design-system';
import { addMonths, getDateInMonth, getDayOfMonth, getMonth } from '@/domain/dates';
import { sumAmounts } from '@/domain/money';
import { summarizeSpending } from '@/domain/spending';
import type { Transaction } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useMonths, useRecords } from '@/services';

import { getDisplayCategory } from '../categories';
import { HeroAmount } from './HeroAmount';

interface SpendingHeroProps {
  month: string;
  /** The transactions of `month`. */
  transactions: readonly Transaction[];
  spentMinor: number;
}

export function SpendingHero({ month, transactions, spentMinor }: SpendingHeroProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormat();
  const incomeMinor = sumAmounts(
    transactions
      .filter((transaction) => getDisplayCategory(transaction) === 'income')
      .map(({ amountMinor }) => amountMinor),
  );
  return (
    <HeroFigure
      label={t('transactions.total', { month: formatMonth(month, 'long') })}
      amountMinor={spentMinor}
    >
      <Row wrap>
        <HeroAmount label={t('categories.income')} amountMinor={incomeMinor} />
        <PreviousSpending month={month} />
      </Row>
    </HeroFigure>
  );
}

/** The spending of the month before `month`. While `month` is in progress, only the same days count. */
function PreviousSpending({ month }: { month: string }): ReactElement | null {
  const { t } = useTranslation('money');
  const { today, formatMonth } = useFormat();
  const previousMonth = addMonths(month, -1);
  const { status } = useMonths('transaction', [previousMonth]);
  const lastDate =
    month === getMonth(today) ? getDateInMonth(previousMonth, getDayOfMonth(today)) : null;
  const { totalMinor } = summarizeSpending(
    useRecords('transaction').filter(
      ({ date }) => date.startsWith(previousMonth) && (!lastDate || date <= lastDate),
    ),
  );
  if (status !== 'ready' || totalMinor === 0) return null;
  const monthName = formatMonth(previousMonth, 'short');
  const label = lastDate
    ? t('transactions.totalToDay', { day: getDayOfMonth(lastDate), month: monthName })
    : t('transactions.total', { month: monthName });
  return <HeroAmount label={label} amountMinor={totalMinor} />;
}
