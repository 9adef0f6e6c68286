import type { Agenda } from '@/domain/agenda';
import type { Item } from '@/generated/api';
import { i18n, type Formatter } from '@/i18n';

const MAX_SECTION_LINES = 3;

/** One paragraph of a summary. "Nothing due today" is a heading with no lines. */
export interface SummarySection {
  heading: string;
  lines: string[];
}

/** Formats `agenda` for the summary notification, and for Today until the server's text arrives. */
export function describeAgenda(agenda: Agenda, format: Formatter): SummarySection[] {
  const t = i18n.getFixedT(format.language, 'reminders', 'summary');

  function buildSection<Entry>(
    heading: string,
    entries: readonly Entry[],
    describeEntry: (entry: Entry) => string,
  ): SummarySection {
    const lines = entries.slice(0, MAX_SECTION_LINES).map(describeEntry);
    const omittedCount = entries.length - lines.length;
    return { heading, lines: omittedCount > 0 ? [...lines, t('more', { omittedCount })] : lines };
  }

  function describeItem({ title, dueAt }: Item): string {
    return dueAt ? `${title} · ${format.formatInstantTime(dueAt)}` : title;
  }

  const sections = [
    buildSection(t('overdue'), agenda.overdueTasks, ({ title }) => title),
    buildSection(t('appointments'), agenda.appointments, describeItem),
    buildSection(t('tasks'), agenda.dueTasks, describeItem),
    buildSection(t('bills'), agenda.bills, ({ bill }) => bill.name),
    buildSection(t('receivables'), agenda.receivables, ({ receivable }) => receivable.personName),
    buildSection(t('goals'), agenda.goals, ({ title }) => title),
  ].filter(({ lines }) => lines.length > 0);
  return sections.length > 0 ? sections : [{ heading: t('empty'), lines: [] }];
}

/** Puts `section` on one line: "Tasks: Pay rent, Call Budi". */
export function formatSectionLine({ heading, lines }: SummarySection): string {
  return lines.length > 0 ? `${heading}: ${lines.join(', ')}` : heading;
}
