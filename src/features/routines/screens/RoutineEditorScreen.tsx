import type { ReactElement } from 'react';

import { RecordEditor } from '@/features/records';
import type { Routine } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useToday } from '@/services';

import { RoutineForm } from '../components/RoutineForm';
import { DEFAULT_RUN_TIME } from '../routineFormValues';

export function RoutineEditorScreen(): ReactElement {
  const { t } = useTranslation('routines');
  const { writer } = useAccount();
  const today = useToday();

  function createDraft(): Routine {
    return {
      ...writer.createBaseFields(),
      instruction: '',
      schedule: { repeat: 'weekly', startDate: today, startTime: DEFAULT_RUN_TIME },
      enabled: true,
      lastRunAt: null,
      lastResult: null,
    };
  }

  return (
    <RecordEditor
      entity="routine"
      Form={RoutineForm}
      createDraft={createDraft}
      deletedMessage={t('deleted')}
    />
  );
}
