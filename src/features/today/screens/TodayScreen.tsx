import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState, IconButton, TabScreen } from '@/components';
import { Column } from '@/design-system';
import { isAgendaEmpty } from '@/domain/agenda';
import { PermissionBanner } from '@/features/reminders';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { AgendaList } from '../components/AgendaList';
import { CheckInCard } from '../components/CheckInCard';
import { DayProgress } from '../components/DayProgress';
import { ProposalsRow } from '../components/ProposalsRow';
import { SummaryCard } from '../components/SummaryCard';
import { useTodayViewModel } from '../hooks/useTodayViewModel';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { today, agenda, summary, checkIn } = useTodayViewModel();
  const emptyReason = agenda.doneCount > 0 ? 'allDone' : 'nothingPlanned';
  const addTask = {
    label: t('addTask'),
    onPress: () => router.navigate(`/edit/item?type=task&date=${today}`),
  };

  const header = (
    <Column>
      <DayProgress date={today} agenda={agenda} />
      <PermissionBanner />
      <SummaryCard summary={summary} agenda={agenda} />
      {checkIn && <CheckInCard checkIn={checkIn} />}
      <ProposalsRow />
      {isAgendaEmpty(agenda) && (
        <EmptyState
          icon={emptyReason === 'allDone' ? CheckCheck : Coffee}
          title={t(`${emptyReason}.title`)}
          message={t(`${emptyReason}.message`)}
        />
      )}
    </Column>
  );
  return (
    <TabScreen
      title={t('common:tabs.today')}
      status={<SyncStatus />}
      actions={<IconButton icon={Plus} {...addTask} />}
    >
      <AgendaList agenda={agenda} header={header} />
    </TabScreen>
  );
}
