import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/i18n';

import { Sheet } from '../overlays/Sheet';
import { DatePicker, type DatePickerProps } from '../pickers/DatePicker';
import { useFieldBinding } from './fieldBinding';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'value' | 'onChange'>;

export function DateField({
  minDate,
  maxDate,
  shortcuts,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { value, setValue } = useFieldBinding<string | null>();
  return (
    <PickerField
      {...fieldProps}
      icon={CalendarDays}
      text={value ? formatDay(value) : null}
      placeholder={t('dates.pickDate')}
      renderSheet={(sheetProps) => (
        <Sheet {...sheetProps} title={fieldProps.label}>
          <DatePicker
            value={value || null}
            minDate={minDate}
            maxDate={maxDate}
            shortcuts={shortcuts}
            onChange={(date) => {
              setValue(date);
              sheetProps.onClose();
            }}
          />
        </Sheet>
      )}
    />
  );
}
