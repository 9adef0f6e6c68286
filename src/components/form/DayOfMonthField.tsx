import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Sheet } from '../overlays/Sheet';
import { NumberGrid } from '../pickers/NumberGrid';
import { useFieldBinding } from './fieldBinding';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const DAYS = Array.from({ length: 31 }, (_, index) => String(index + 1));

export function DayOfMonthField(fieldProps: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFieldBinding<number | null>();
  return (
    <PickerField
      {...fieldProps}
      icon={CalendarSync}
      text={value === null ? null : t('dates.dayOfMonth', { day: value })}
      placeholder={t('dates.pickDay')}
      renderSheet={(sheetProps) => (
        <Sheet {...sheetProps} title={fieldProps.label}>
          <NumberGrid
            label={fieldProps.label}
            numbers={DAYS}
            columnCount={7}
            value={String(value)}
            onChange={(day) => {
              setValue(Number(day));
              sheetProps.onClose();
            }}
          />
          <Text variant="small" color="textSecondary">
            {t('dates.shortMonthHint')}
          </Text>
        </Sheet>
      )}
    />
  );
}
