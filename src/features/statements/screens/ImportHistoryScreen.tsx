import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactElement } from 'react';

import { DetailScreen, EmptyState, GroupedList, useConfirm } from '@/components';
import { compareNewestFirst } from '@/domain/comparators';
import type { Statement } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { StatementCard } from '../components/StatementCard';
import { useDeleteStatement } from '../hooks/useDeleteStatement';

export function ImportHistoryScreen(): ReactElement {
  const { t } = useTranslation('statements');
  const confirmAction = useConfirm();
  const deleteStatement = useDeleteStatement();
  const [deletingId, setDeletingId] = useState<string>();
  const statements = [...useRecords('statement')].sort(compareNewestFirst);

  async function requestDeletion(statement: Statement): Promise<void> {
    const isConfirmed =
      statement.status !== 'imported' ||
      (await confirmAction({
        title: t('history.undoTitle'),
        message: t('history.undoMessage', { fileName: statement.fileName }),
        confirmLabel: t('history.undo'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setDeletingId(statement.id);
    await deleteStatement(statement);
    setDeletingId(undefined);
  }

  return (
    <DetailScreen title={t('history.title')} isScrollable={false}>
      <GroupedList
        variant="cards"
        sections={[{ key: 'statements', items: statements }]}
        getItemKey={({ id }) => id}
        renderItem={(statement) => (
          <StatementCard
            statement={statement}
            isDeleting={statement.id === deletingId}
            onDelete={() => requestDeletion(statement)}
          />
        )}
        empty={
          <EmptyState
            icon={FileClock}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('title'), onPress: () => router.push('/import') }}
          />
        }
      />
    </DetailScreen>
  );
}
