import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, Card, ListRow, Toggle, useMaskAmounts } from '@/components';
import { Column, playHaptic, Row, Text } from '@/design-system';
import { usePendingProposals } from '@/features/proposals';
import { getRecordHref } from '@/features/records';
import { useDescribeFailure } from '@/features/sync';
import type { Routine } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useAccount, useNow, useRequest } from '@/services';

import { useDescribeNextRun } from '../hooks/useDescribeNextRun';

/** The button wraps under the next run when less than this width would remain for the text. */
const MIN_NEXT_RUN_WIDTH = 100;

export function RoutineCard({ routine }: { routine: Routine }): ReactElement {
  const { id, instruction, schedule, enabled } = routine;
  const { t } = useTranslation('routines');
  const { api, sync, writer } = useAccount();
  const { formatSeries } = useFormat();
  const { fontScale } = useWindowDimensions();
  const describeNextRun = useDescribeNextRun();
  const describeFailure = useDescribeFailure();
  const proposalCount = usePendingProposals().filter(({ routineId }) => routineId === id).length;
  const runRequest = useRequest(async () => {
    // The server runs its own copy, which must include the queued edits.
    await sync.synchronize();
    await api.runRoutine({ path: { id } });
    await sync.synchronize();
    playHaptic('success');
  });

  return (
    <Card padding={0} gap={0} style={{ overflow: 'hidden' }}>
      <ListRow
        title={instruction}
        titleColor={enabled ? 'text' : 'textSecondary'}
        subtitle={formatSeries(schedule)}
        subtitleColor={enabled ? 'info' : 'textSecondary'}
        onPress={() => router.navigate(getRecordHref({ entity: 'routine', record: routine }))}
        trailingControl={
          <Toggle
            label={instruction}
            isChecked={enabled}
            onChange={(isChecked) => writer.updateRecords('routine', [id], { enabled: isChecked })}
          />
        }
      />
      <Column paddingX={16} paddingBottom={16}>
        <LastResult routine={routine} />
        {runRequest.failure && (
          <Banner
            tone="danger"
            title={t('runFailed')}
            message={describeFailure(runRequest.failure)}
            onDismiss={runRequest.clearFailure}
          />
        )}
        {proposalCount > 0 && (
          <Button
            label={t('reviewProposals', { count: proposalCount })}
            icon={Inbox}
            size="small"
            onPress={() => router.navigate('/proposals')}
          />
        )}
        <Row wrap justify="flex-end">
          <Text
            variant="small"
            color="textSecondary"
            style={{ flexGrow: 1, flexBasis: MIN_NEXT_RUN_WIDTH * fontScale }}
          >
            {describeNextRun(routine)}
          </Text>
          <Button
            label={t('runNow')}
            icon={Play}
            variant="secondary"
            size="small"
            isLoading={runRequest.isPending}
            onPress={runRequest.send}
          />
        </Row>
      </Column>
    </Card>
  );
}

function LastResult({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation('routines');
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const maskAmounts = useMaskAmounts();
  const { lastRunAt, lastResult } = routine;
  return (
    <Column gap={4} padding={12} radius="control" background="background" aria-live="polite">
      <Text variant="caption" weight="semibold" color="textSecondary">
        {lastRunAt ? t('lastRun', { time: formatTimeAgo(lastRunAt, now) }) : t('neverRun')}
      </Text>
      {lastResult ? (
        <Text variant="small" numberOfLines={6}>
          {maskAmounts(lastResult)}
        </Text>
      ) : null}
    </Column>
  );
}
