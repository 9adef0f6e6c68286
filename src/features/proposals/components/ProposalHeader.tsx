import type { ReactElement } from 'react';

import { Avatar, Badge, IconTile, RECORD_APPEARANCE } from '@/components';
import { Column, Row, Text } from '@/design-system';
import { countMinutesBetween, MINUTES_PER_HOUR } from '@/domain/dates';
import type { Proposal } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/services';

const NEAR_EXPIRY_MINUTES = 6 * MINUTES_PER_HOUR;
const TONE_BY_STATUS = { approved: 'accent', rejected: 'danger', expired: 'neutral' } as const;

/** Shows who made a proposal and when, and its time left or final status. */
export function ProposalHeader({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const { routineId, proposerName, createdAt } = proposal;
  return (
    <Row gap={12} align="flex-start">
      {routineId ? <IconTile {...RECORD_APPEARANCE.routine} /> : <Avatar name={proposerName} />}
      <Column flex={1} gap={0}>
        <Row wrap justify="space-between" style={{ rowGap: 2 }}>
          <Text weight="semibold" numberOfLines={2}>
            {routineId ? t('recordKinds.routine') : proposerName}
          </Text>
          <StatusBadge proposal={proposal} now={now} />
        </Row>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {formatTimeAgo(createdAt, now)}
          {routineId && ` · ${proposerName}`}
        </Text>
      </Column>
    </Row>
  );
}

function StatusBadge({ proposal, now }: { proposal: Proposal; now: string }): ReactElement {
  const { t } = useTranslation('proposals');
  const { formatDuration } = useFormat();
  const { status, expiresAt } = proposal;
  if (status !== 'pending')
    return <Badge label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;

  const minuteCount = Math.max(1, countMinutesBetween(now, expiresAt));
  const unitMinutes = minuteCount < MINUTES_PER_HOUR ? 1 : MINUTES_PER_HOUR;
  return (
    <Badge
      label={t('timeLeft', { duration: formatDuration(minuteCount - (minuteCount % unitMinutes)) })}
      tone={minuteCount < NEAR_EXPIRY_MINUTES ? 'warning' : 'info'}
    />
  );
}
