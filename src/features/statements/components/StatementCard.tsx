import type { ReactElement } from 'react';

import { Badge, Button } from '@/components';
import { Box, Row, Text, type Tone } from '@/design-system';
import type { Statement, StatementStatus } from '@/generated/api';
import { zErrorCode } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';
import { useRecord } from '@/services';

import { useDescribeImportFailure } from '../hooks/useDescribeImportFailure';
import { useFormatPeriod } from '../hooks/useFormatPeriod';
import { FileCard } from './FileCard';

const STATUS_TONES: Record<StatementStatus, Tone> = {
  imported: 'accent',
  preview: 'warning',
  failed: 'danger',
};

interface StatementCardProps {
  statement: Statement;
  isDeleting: boolean;
  onDelete: () => void;
}

export function StatementCard({
  statement,
  isDeleting,
  onDelete,
}: StatementCardProps): ReactElement {
  const { t } = useTranslation('statements');
  const { formatInstant } = useFormat();
  const formatPeriod = useFormatPeriod();
  const describeFailure = useDescribeImportFailure();
  const bankAccount = useRecord('bankAccount', statement.bankAccountId);
  const { fileName, status, rowCount, error, createdAt } = statement;
  const details =
    status === 'failed'
      ? [describeFailure(zErrorCode.catch('internal').parse(error)).title]
      : [bankAccount?.name, t('history.rowCount', { count: rowCount })];
  const period = formatPeriod(statement);
  return (
    <FileCard fileName={fileName} subtitle={formatInstant(createdAt)} tone={STATUS_TONES[status]}>
      <Box>
        <Text variant="small" weight="medium">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {period ? (
          <Text variant="small" color="textSecondary">
            {period}
          </Text>
        ) : null}
      </Box>
      <Row wrap justify="space-between">
        <Badge label={t(`history.statuses.${status}`)} tone={STATUS_TONES[status]} />
        <Button
          variant="neutral"
          size="small"
          label={t(status === 'imported' ? 'history.undo' : 'history.remove')}
          isLoading={isDeleting}
          onPress={onDelete}
        />
      </Row>
    </FileCard>
  );
}
