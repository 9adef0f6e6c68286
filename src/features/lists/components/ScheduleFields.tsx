import { useSelector } from '@tanstack/react-form';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, useDateShortcuts, withForm } from '@/components';
import { Box, Column, Row } from '@/design-system';
import { resolveDate } from '@/domain/schedule';
import { zRepeat } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';
import { getNow } from '@/services';

import type { ItemFormValues } from '../itemFormValues';

/** The two time fields share a line when each gets this width. */
const MIN_TIME_FIELD_WIDTH = 170;

export const ScheduleFields = withForm({
  defaultValues: {} as ItemFormValues,
  render: function ScheduleFields({ form }): ReactElement {
    const { t } = useTranslation(['lists', 'common']);
    const { formatRepeat, timeZone } = useFormat();
    const dateShortcuts = useDateShortcuts();
    const { fontScale } = useWindowDimensions();
    const { type, date, time, endTime } = useSelector(form.store, (state) => state.values);
    const timeFieldStyle = {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_TIME_FIELD_WIDTH * fontScale,
    };
    const repeatOptions = zRepeat.options.map((value) => ({ value, label: formatRepeat(value) }));

    /** A time or a repeat implies a date, which the user sees before saving. */
    function fillImpliedDate(): void {
      const impliedDate = resolveDate(form.store.state.values, getNow(), timeZone);
      if (impliedDate) form.setFieldValue('date', impliedDate);
    }

    function handleDateChange({ value }: { value: string | null }): void {
      if (value) return;
      const options = { dontRunListeners: true };
      form.setFieldValue('time', null, options);
      form.setFieldValue('endTime', null, options);
      form.setFieldValue('repeat', 'none', options);
    }

    function handleTimeChange({ value }: { value: string | null }): void {
      if (value) fillImpliedDate();
      else form.setFieldValue('endTime', null);
    }

    return (
      <>
        <Column gap={4}>
          <form.AppField name="date" listeners={{ onChange: handleDateChange }}>
            {(field) => <field.DateField label={t('form.date')} isOptional />}
          </form.AppField>
          {date === null && (
            <Row wrap style={{ rowGap: 0 }}>
              {dateShortcuts.map(({ label, value }) => (
                <Chip key={value} label={label} onPress={() => form.setFieldValue('date', value)} />
              ))}
            </Row>
          )}
        </Column>
        {(type !== 'grocery' || date !== null) && (
          <>
            <Row wrap gap={12} align="flex-start" style={{ rowGap: 20 }}>
              <Box style={timeFieldStyle}>
                <form.AppField name="time" listeners={{ onChange: handleTimeChange }}>
                  {(field) => <field.TimeField label={t('form.time')} isOptional />}
                </form.AppField>
              </Box>
              {time !== null && (type === 'appointment' || endTime !== null) && (
                <Box style={timeFieldStyle}>
                  <form.AppField name="endTime">
                    {(field) => (
                      <field.TimeField
                        label={t('form.endTime')}
                        hint={endTime && endTime < time ? t('form.endsNextDay') : undefined}
                        initialTime={time}
                        isOptional
                      />
                    )}
                  </form.AppField>
                </Box>
              )}
            </Row>
            <form.AppField name="repeat" listeners={{ onChange: fillImpliedDate }}>
              {(field) => (
                <field.SelectField
                  label={t('form.repeat')}
                  icon={RepeatIcon}
                  options={repeatOptions}
                />
              )}
            </form.AppField>
          </>
        )}
      </>
    );
  },
});
