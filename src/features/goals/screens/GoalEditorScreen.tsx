import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getRecordHref, RecordEditor, type RecordFormProps } from '@/features/records';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

import { GoalForm } from '../components/GoalForm';

export function GoalEditorScreen(): ReactElement {
  const { t } = useTranslation('goals');
  const { writer } = useAccount();

  function createDraft(): Goal {
    return {
      ...writer.createBaseFields(),
      title: '',
      deadline: null,
      notes: null,
      status: 'active',
    };
  }

  return (
    <RecordEditor
      entity="goal"
      Form={StoredGoalForm}
      createDraft={createDraft}
      deletedMessage={t('toasts.deleted')}
    />
  );
}

/** Saving a new goal opens its detail screen, where its first task is added. */
function StoredGoalForm(props: RecordFormProps<Goal>): ReactElement {
  const detailHref = getRecordHref({ entity: 'goal', record: props.record });
  return (
    <GoalForm {...props} onSaved={props.isNew ? () => router.replace(detailHref) : undefined} />
  );
}
