import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/i18n';

import { TimeSheet } from '../pickers/TimeSheet';
import { useFieldBinding } from './fieldBinding';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldProps {
  /** The time that the picker opens at while the field is empty. */
  initialTime?: string;
}

export function TimeField({ initialTime = '09:00', ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { value, setValue } = useFieldBinding<string | null>();
  return (
    <PickerField
      {...fieldProps}
      icon={Clock}
      text={value ? formatTime(value) : null}
      placeholder={t('times.pickTime')}
      renderSheet={(sheetProps) => (
        <TimeSheet
          {...sheetProps}
          title={fieldProps.label}
          value={value || initialTime}
          onChange={setValue}
        />
      )}
    />
  );
}
