import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Banner,
  FormScreen,
  RECORD_APPEARANCE,
  SegmentedControl,
  useAppForm,
  useChoice,
  type Action,
} from '@/components';
import { isOpen } from '@/domain/occurrences';
import { getDefaultReminder, needsScopeChoice } from '@/domain/schedule';
import type { RecordFormProps } from '@/features/records';
import type { Item, ItemType } from '@/generated/api';
import { zItemType } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';
import { getNow, useRecords } from '@/services';

import { applyItemFormValues, getItemFormValues, itemFormSchema } from '../itemFormValues';
import { ReminderFields } from './ReminderFields';
import { ScheduleFields } from './ScheduleFields';

/** A longer title wraps, because the form is the only screen that shows all of it. */
const SINGLE_LINE_TITLE_LENGTH = 32;

interface ItemFormProps extends RecordFormProps<Item> {
  /** Completes or reopens a stored item, after the form's edits are saved. */
  statusAction?: Action;
}

export function ItemForm({
  record,
  isNew,
  onSubmit,
  onDelete,
  statusAction,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { formatInstant, timeZone } = useFormat();
  const { fontScale } = useWindowDimensions();
  const chooseOption = useChoice();
  // A fixed instant keeps the form on the occurrence that it opened with.
  const [openedAt] = useState(getNow);
  const form = useAppForm({
    defaultValues: getItemFormValues(record, openedAt, timeZone),
    validators: { onChange: itemFormSchema },
    onSubmit: ({ value }) => onSubmit(applyItemFormValues(record, value, openedAt, timeZone)),
  });
  const type = useSelector(form.store, (state) => state.values.type);
  const goalId = useSelector(form.store, (state) => state.values.goalId);
  const goalOptions = useRecords('goal')
    .filter((goal) => goal.id === goalId || (type === 'task' && goal.status === 'active'))
    .map((goal) => ({ value: goal.id, label: goal.title, ...RECORD_APPEARANCE.goal }));

  function changeType(newType: ItemType): void {
    if (form.getFieldValue('leadMinutes') === getDefaultReminder(type).leadMinutes) {
      form.setFieldValue('leadMinutes', getDefaultReminder(newType).leadMinutes);
    }
    form.setFieldValue('type', newType);
  }

  async function confirmScope(): Promise<boolean> {
    const { values } = form.store.state;
    const isAmbiguous =
      !isNew && isOpen(record) && needsScopeChoice(record, values, openedAt, timeZone);
    const scope = isAmbiguous
      ? await chooseOption({
          title: t('scope.title'),
          message: t('scope.message', { title: record.title }),
          choices: itemFormSchema.shape.scope.options.map((value) => ({
            value,
            label: t(`scope.${value}`),
          })),
        })
      : 'series';
    if (scope) form.setFieldValue('scope', scope);
    return scope !== null;
  }

  return (
    <FormScreen
      form={form}
      title={t(isNew ? `${type}.new` : `${type}.edit`)}
      secondarySubmit={statusAction}
      confirmSubmit={confirmScope}
      onDelete={onDelete}
    >
      {record.status === 'cancelled' && <Banner tone="neutral" message={t('form.cancelled')} />}
      {record.status === 'done' && record.completedAt !== null && (
        <Banner
          {...RECORD_APPEARANCE.task}
          message={t('form.completedAt', { instant: formatInstant(record.completedAt) })}
        />
      )}
      <SegmentedControl
        segments={zItemType.options.map((value) => ({
          value,
          label: t(`common:recordKinds.${value}`),
        }))}
        value={type}
        onChange={changeType}
      />
      <form.AppField name="title">
        {(field) => (
          <field.TextField
            label={t('form.title')}
            placeholder={t(`${type}.placeholder`)}
            autoFocus={record.title === ''}
            multiline={record.title.length * fontScale > SINGLE_LINE_TITLE_LENGTH}
            submitBehavior="blurAndSubmit"
          />
        )}
      </form.AppField>
      <ScheduleFields form={form} />
      <ReminderFields form={form} />
      {goalOptions.length > 0 && (
        <form.AppField name="goalId">
          {(field) => (
            <field.SelectField
              label={t('form.goal')}
              placeholder={t('form.noGoal')}
              icon={RECORD_APPEARANCE.goal.icon}
              options={goalOptions}
              isOptional
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="notes">
        {(field) => <field.MultilineField label={t('form.notes')} isOptional />}
      </form.AppField>
    </FormScreen>
  );
}
