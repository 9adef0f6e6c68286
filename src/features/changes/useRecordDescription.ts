import { useFormatAmount, type RecordKind } from '@/components';
import { useDescribeSchedule } from '@/features/lists';
import { useCategoryLabel } from '@/features/money';
import { getRecordName } from '@/features/sync';
import type { MemoryEntry, Receivable, RecordChange, Reminder } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import type { chat } from '@/i18n/en/chat';

import { useParentRecord } from './useParentRecord';

export const SEPARATOR = ' · ';

/** A record's fields as display text. An empty field is null or ''. */
export type Attributes = Partial<Record<keyof typeof chat.changes.attributes, string | null>>;

export interface RecordDescription {
  kind: RecordKind;
  title: string;
  amountMinor?: number;
  /** Shown under the title. */
  primary: Attributes;
  /** Shown only when an update changes them. */
  secondary?: Attributes;
}

/** Describes the record as it is after `change`. */
export function useRecordDescription(
  change: RecordChange,
  relatedChanges?: readonly RecordChange[],
): RecordDescription {
  const { t } = useTranslation(['chat', 'common']);
  const format = useFormat();
  const describeSchedule = useDescribeSchedule();
  const getCategoryLabel = useCategoryLabel();
  const formatAmount = useFormatAmount();
  const parent = useParentRecord(change, relatedChanges);
  const parentName = parent && getRecordName(parent);

  function describeDeadline(date: string | null): string | null {
    return date && t('changes.deadline', { date: format.formatDate(date) });
  }

  function describeReminder(reminder: Reminder): string | null {
    if (!reminder) return null;
    const duration = format.formatDuration(reminder.leadMinutes);
    return reminder.leadMinutes ? t('changes.remindBefore', { duration }) : t('changes.remindAt');
  }

  function describeLoan({ purpose, amountMinor }: Receivable): string {
    return purpose || t('changes.loan', { amount: formatAmount(amountMinor) });
  }

  const { entity, record } = change;
  switch (entity) {
    case 'item':
      return {
        kind: record.type,
        title: record.title,
        primary: {
          schedule: describeSchedule(record, { isCopy: true }),
          goal: parentName,
          notes: record.notes,
        },
        secondary: {
          type: t(`common:recordKinds.${record.type}`),
          status: t(`changes.statuses.${record.status}`),
          reminder: describeReminder(record.reminder),
        },
      };
    case 'goal':
      return {
        kind: entity,
        title: record.title,
        primary: { deadline: describeDeadline(record.deadline), notes: record.notes },
        secondary: { status: t(`changes.statuses.${record.status}`) },
      };
    case 'memoryEntry':
      return {
        kind: entity,
        title: record.name,
        primary: { facts: joinFacts(record) },
        secondary: { type: t(`changes.memoryKinds.${record.kind}`) },
      };
    case 'savingsGoal':
      return {
        kind: entity,
        title: record.name,
        amountMinor: record.targetMinor,
        primary: { deadline: describeDeadline(record.deadline) },
      };
    case 'savingsDeposit':
    case 'repayment':
      return {
        kind: entity,
        title: parentName ?? t(`common:recordKinds.${entity}`),
        amountMinor: record.amountMinor,
        primary: {
          purpose: parent && 'purpose' in parent ? describeLoan(parent) : null,
          date: format.formatDay(record.date),
        },
      };
    case 'bill':
      return {
        kind: entity,
        title: record.name,
        amountMinor: record.amountMinor,
        primary: { schedule: t('common:repeat.monthlyOn', { day: record.dueDay }) },
        secondary: { startMonth: format.formatMonth(record.startMonth) },
      };
    case 'billPayment':
      return {
        kind: entity,
        title: parentName ?? t('common:recordKinds.bill'),
        amountMinor: parent && 'amountMinor' in parent ? parent.amountMinor : undefined,
        primary: { date: format.formatMonth(record.month) },
      };
    case 'receivable':
      return {
        kind: entity,
        title: record.personName,
        amountMinor: record.amountMinor,
        primary: { purpose: record.purpose, deadline: describeDeadline(record.dueDate) },
        secondary: { status: t(`changes.statuses.${record.settled ? 'settled' : 'unsettled'}`) },
      };
    case 'transaction':
      return {
        kind: entity,
        title: record.description,
        amountMinor: record.amountMinor,
        primary: {
          category: record.category && getCategoryLabel(record.category),
          date: format.formatDay(record.date),
        },
      };
    case 'routine':
      return {
        kind: entity,
        title: record.instruction,
        primary: { schedule: format.formatSeries(record.schedule) },
        secondary: { status: t(`changes.statuses.${record.enabled ? 'active' : 'paused'}`) },
      };
  }
}

/** Joins the filled attributes into one line, such as "Food · Today". */
export function joinAttributes(attributes: Attributes): string {
  return Object.values(attributes).filter(Boolean).join(SEPARATOR);
}

export function joinFacts({ facts }: MemoryEntry): string {
  return facts.replaceAll('\n', SEPARATOR);
}
