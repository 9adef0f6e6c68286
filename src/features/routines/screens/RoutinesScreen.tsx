import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  DetailScreen,
  EmptyState,
  FloatingAddButton,
  GroupedList,
  RECORD_APPEARANCE,
} from '@/components';
import { compareNewestFirst } from '@/domain/comparators';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { RoutineCard } from '../components/RoutineCard';

function openNewRoutineForm(): void {
  router.navigate('/edit/routine');
}

export function RoutinesScreen(): ReactElement {
  const { t } = useTranslation('routines');
  const routines = [...useRecords('routine')].sort(compareNewestFirst);
  return (
    <DetailScreen title={t('title')} actions={<SyncStatus />} isScrollable={false}>
      <GroupedList
        variant="cards"
        sections={[{ key: 'routines', items: routines }]}
        getItemKey={(routine) => routine.id}
        // The key keeps a recycled card from showing another routine's request state.
        renderItem={(routine) => <RoutineCard key={routine.id} routine={routine} />}
        empty={
          <EmptyState
            {...RECORD_APPEARANCE.routine}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('form.new'), onPress: openNewRoutineForm }}
          />
        }
      />
      <FloatingAddButton label={t('add')} onPress={openNewRoutineForm} />
    </DetailScreen>
  );
}
