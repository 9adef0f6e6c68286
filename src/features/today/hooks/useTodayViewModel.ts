import { buildAgenda, type Agenda } from '@/domain/agenda';
import { getMonth } from '@/domain/dates';
import { useListedItems } from '@/features/lists';
import type { Summary } from '@/generated/api';
import { useMonths, useRecords, useTimeZone, useToday } from '@/services';

interface TodayViewModel {
  today: string;
  agenda: Agenda;
  /** Undefined until the server's summary of today has synced and loaded. */
  summary: Summary | undefined;
  checkIn: Summary | undefined;
}

function useAgenda(date: string): Agenda {
  const items = useListedItems();
  const bills = useRecords('bill');
  const billPayments = useRecords('billPayment');
  const receivables = useRecords('receivable');
  const repayments = useRecords('repayment');
  const goals = useRecords('goal');
  const timeZone = useTimeZone();
  return buildAgenda(
    { items, bills, billPayments, receivables, repayments, goals },
    date,
    timeZone,
  );
}

export function useTodayViewModel(): TodayViewModel {
  const today = useToday();
  const agenda = useAgenda(today);
  useMonths('summary', [getMonth(today)]);
  const summaries = useRecords('summary').filter(({ date }) => date === today);
  return {
    today,
    agenda,
    summary: summaries.find(({ source }) => source === 'app'),
    checkIn: summaries.find(({ source }) => source === 'checkin'),
  };
}
