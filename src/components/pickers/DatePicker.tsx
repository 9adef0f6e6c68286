import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { CHROME_MAX_FONT_SCALE, Column, Row, sizes, Text } from '@/design-system';
import { getMonth, WEEKDAYS_FROM_MONDAY } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

import { ChipGroup } from '../controls/Chip';
import { getTouchGridStyle } from '../controls/touchTarget';
import type { Option } from '../controls/types';
import { MonthSwitcher } from './MonthSwitcher';
import { PickerCell } from './PickerCell';
import { useDateShortcuts } from './useDateShortcuts';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export interface DatePickerProps {
  /** 'YYYY-MM-DD' */
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  /** Replaces Today, Tomorrow and Next week. */
  shortcuts?: readonly Option<string>[];
}

export function DatePicker({
  value,
  onChange,
  minDate,
  maxDate,
  shortcuts,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [month, setMonth] = useState(getMonth(value ?? today));
  const defaultShortcuts = useDateShortcuts();
  const options = (shortcuts ?? defaultShortcuts).filter(
    ({ value: date }) => date >= (minDate ?? date) && date <= (maxDate ?? date),
  );

  return (
    <Column gap={4}>
      <ChipGroup label={t('dates.pickDate')} options={options} value={value} onChange={onChange} />
      <MonthSwitcher month={month} onChange={setMonth} hasYearButtons />
      <Calendar
        initialDate={`${month}-01`}
        firstDay={1}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        onDayPress={(day) => onChange(day.dateString)}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={[styles.calendar, getTouchGridStyle(WEEKDAYS_FROM_MONDAY.length)]}
      />
    </Column>
  );
}

function WeekdayHeader(): ReactElement {
  const { formatWeekday } = useFormat();
  return (
    <Row aria-hidden gap={0} paddingBottom={8}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="textSecondary"
          align="center"
          flex={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </Row>
  );
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement | null {
  const { formatLongDate, today } = useFormat();
  if (!date) return null;
  return (
    <PickerCell
      label={formatLongDate(date.dateString)}
      text={String(date.day)}
      background={date.dateString === today ? 'accentTint' : undefined}
      isSelected={marking?.selected === true}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
    />
  );
}

const styles = StyleSheet.create({
  // The height of six weeks keeps the month buttons in position while paging.
  calendar: { paddingLeft: 0, paddingRight: 0, minHeight: 6 * sizes.touchTarget + 24 },
});
