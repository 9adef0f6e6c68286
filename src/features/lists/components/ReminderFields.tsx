import { useSelector } from '@tanstack/react-form';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { withForm } from '@/components';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

import type { ItemFormValues } from '../itemFormValues';

const SAME_DAY_LEAD_MINUTES = [0, 5, 15, 30, 60, 120];
const WHOLE_DAY_LEAD_MINUTES = [1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);

/**
 * Includes `current`, which a chat message can set to any value. An item with no time reminds in
 * the morning, so all its leads under a day are one option.
 */
function listLeadMinutes(current: number, hasTime: boolean): number[] {
  const sameDayLeads = hasTime ? SAME_DAY_LEAD_MINUTES : [current < MINUTES_PER_DAY ? current : 0];
  const leads = new Set([...sameDayLeads, ...WHOLE_DAY_LEAD_MINUTES, current]);
  return [...leads].sort((first, second) => first - second);
}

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

    function describeLead(minuteCount: number): string {
      if (time === null && minuteCount < MINUTES_PER_DAY) return t('form.morningReminder');
      if (minuteCount === 0) return t('form.atTime');
      return t('form.before', { duration: formatDuration(minuteCount) });
    }

    const leadOptions = listLeadMinutes(leadMinutes, time !== null).map((value) => ({
      value,
      label: describeLead(value),
    }));
    return (
      <>
        <form.AppField name="hasReminder">
          {(field) => <field.ToggleField label={t('form.reminder')} icon={Bell} />}
        </form.AppField>
        {hasReminder && (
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
