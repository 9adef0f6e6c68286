import { useSelector } from '@tanstack/react-form';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { withForm } from '@/components';
import { useFormat, useTranslation } from '@/i18n';

import type { ItemFormValues } from '../itemFormValues';

const LEAD_MINUTES_PRESETS = [0, 5, 15, 30, 60, 120, 1440];

export const ReminderFields = withForm({
  defaultValues: {} as ItemFormValues,
  render: function ReminderFields({ form }): ReactElement | null {
    const { t } = useTranslation('lists');
    const { formatDuration } = useFormat();
    const { date, time, hasReminder, leadMinutes } = useSelector(
      form.store,
      (state) => state.values,
    );
    if (date === null) return null;

    // A chat message can set a leadMinutes that is not a preset.
    const leadOptions = [...new Set([...LEAD_MINUTES_PRESETS, leadMinutes])]
      .sort((first, second) => first - second)
      .map((value) => ({
        value,
        label:
          value === 0 ? t('form.atTime') : t('form.before', { duration: formatDuration(value) }),
      }));
    return (
      <>
        <form.AppField name="hasReminder">
          {(field) => (
            <field.ToggleField
              label={t('form.reminder')}
              hint={hasReminder && time === null ? t('form.morningReminder') : undefined}
              icon={Bell}
            />
          )}
        </form.AppField>
        {hasReminder && time !== null && (
          <form.AppField name="leadMinutes">
            {(field) => (
              <field.SelectField
                label={t('form.leadTime')}
                icon={AlarmClock}
                options={leadOptions}
              />
            )}
          </form.AppField>
        )}
      </>
    );
  },
});
