import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { useMaskAmounts } from '@/components';
import { Column, Text } from '@/design-system';
import type { Agenda } from '@/domain/agenda';
import type { Summary } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import {
  describeAgenda,
  formatSectionLine,
  type SummarySection,
} from '@/services/reminders/summaryText';

import { OPEN_SECTION_NAMES } from '../agendaSections';
import { ExpandableCard } from './ExpandableCard';

/** A summary with more entries starts collapsed, so that the agenda stays in view. */
const MAX_EXPANDED_ENTRY_COUNT = 5;

/** The server writes each section as a paragraph: a heading, then bulleted lines. */
function parseSections(body: string): SummarySection[] {
  return body.split('\n\n').map((paragraph) => {
    const [heading = '', ...lines] = paragraph.split('\n• ');
    return { heading, lines };
  });
}

interface SummaryCardProps {
  summary: Summary | undefined;
  /** Shown until `summary` arrives. */
  agenda: Agenda;
}

export function SummaryCard({ summary, agenda }: SummaryCardProps): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormat();
  const maskAmounts = useMaskAmounts();
  const sections = summary
    ? parseSections(maskAmounts(summary.body))
    : describeAgenda(agenda, format);
  const entryCount = sections.flatMap(({ lines }) => lines).length;
  const fitsInPreview = entryCount <= 1;
  const counts = OPEN_SECTION_NAMES.filter((name) => agenda[name].length > 0)
    .map((name) => t(`counts.${name}`, { count: agenda[name].length }))
    .join(', ');
  const details = sections.map(({ heading, lines }) => (
    <Column key={heading} gap={4}>
      <Text variant="overline" color="textSecondary">
        {heading}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small">
          {line}
        </Text>
      ))}
    </Column>
  ));
  return (
    <ExpandableCard
      icon={Sunrise}
      tone="warning"
      title={
        summary
          ? t('summary.written', { time: format.formatInstantTime(summary.createdAt) })
          : t('summary.live')
      }
      preview={!fitsInPreview && counts ? counts : sections.map(formatSectionLine).join('. ')}
      isExpandedByDefault={!fitsInPreview && entryCount <= MAX_EXPANDED_ENTRY_COUNT}
      details={sections.some(({ lines }) => lines.length > 0) && details}
    />
  );
}
