import type { ReactElement } from 'react';

import { GroupedList, type ListSection } from '@/components';
import type { Agenda } from '@/domain/agenda';
import type { BillPeriod } from '@/domain/bills';
import type { ReceivableBalance } from '@/domain/receivables';
import { TaskRow } from '@/features/lists';
import { BillRow, ReceivableRow } from '@/features/money';
import type { Goal, Item } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { OPEN_SECTION_NAMES } from '../agendaSections';
import { GoalDeadlineRow } from './GoalDeadlineRow';
import { Timeline } from './Timeline';

type AgendaRow = { key: string } & (
  | { kind: 'task'; item: Item; isDayHidden: boolean }
  | { kind: 'timeline'; appointments: Item[] }
  | { kind: 'bill'; period: BillPeriod }
  | { kind: 'receivable'; balance: ReceivableBalance }
  | { kind: 'goal'; goal: Goal }
);

const SECTION_NAMES = [...OPEN_SECTION_NAMES, 'doneTasks'] as const;

function listRows(agenda: Agenda, name: (typeof SECTION_NAMES)[number]): AgendaRow[] {
  switch (name) {
    case 'appointments':
      return [{ kind: 'timeline', key: name, appointments: agenda.appointments }];
    case 'bills':
      return agenda.bills.map((period) => ({
        kind: 'bill',
        key: period.bill.id + period.month,
        period,
      }));
    case 'receivables':
      return agenda.receivables.map((balance) => ({
        kind: 'receivable',
        key: balance.receivable.id,
        balance,
      }));
    case 'goals':
      return agenda.goals.map((goal) => ({ kind: 'goal', key: goal.id, goal }));
    default:
      return agenda[name].map((item) => ({
        kind: 'task',
        key: item.id,
        item,
        isDayHidden: name === 'dueTasks',
      }));
  }
}

function renderRow(row: AgendaRow): ReactElement {
  switch (row.kind) {
    case 'task':
      return <TaskRow item={row.item} isDayHidden={row.isDayHidden} />;
    case 'timeline':
      return <Timeline appointments={row.appointments} />;
    case 'bill':
      return <BillRow period={row.period} />;
    case 'receivable':
      return <ReceivableRow balance={row.balance} />;
    case 'goal':
      return <GoalDeadlineRow goal={row.goal} />;
  }
}

interface AgendaListProps {
  agenda: Agenda;
  header: ReactElement;
}

export function AgendaList({ agenda, header }: AgendaListProps): ReactElement {
  const { t } = useTranslation('today');
  const sections = SECTION_NAMES.filter((name) => agenda[name].length > 0).map(
    (name): ListSection<AgendaRow> => ({
      key: name,
      title: t(`sections.${name}`),
      count: agenda[name].length,
      color: name === 'overdueTasks' ? 'danger' : undefined,
      isCollapsible: name === 'doneTasks',
      items: listRows(agenda, name),
    }),
  );
  return (
    <GroupedList
      sections={sections}
      header={header}
      getItemKey={({ key }) => key}
      renderItem={renderRow}
    />
  );
}
