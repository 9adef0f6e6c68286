import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import type { Option } from '../controls/types';
import { OptionSheet } from '../overlays/OptionSheet';
import { useFieldBinding } from './fieldBinding';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps extends FieldProps {
  options: readonly Option<unknown>[];
  /** Shown when the selected option has no icon of its own. */
  icon?: LucideIcon;
  placeholder?: string;
}

export function SelectField({
  options,
  icon,
  placeholder,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFieldBinding<unknown>();
  const selected = options.find((option) => option.value === value);
  return (
    <PickerField
      {...fieldProps}
      icon={selected?.icon ?? icon}
      text={selected?.label ?? null}
      placeholder={placeholder ?? t('form.choose')}
      renderSheet={(sheetProps) => (
        <OptionSheet
          {...sheetProps}
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={setValue}
        />
      )}
    />
  );
}
