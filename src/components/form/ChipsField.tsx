import type { ReactElement } from 'react';

import { ChipGroup } from '../controls/Chip';
import type { Option } from '../controls/types';
import { useFieldBinding } from './fieldBinding';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChipsField({
  options,
  ...fieldProps
}: FieldProps & { options: readonly Option<unknown>[] }): ReactElement {
  const { value, setValue, error } = useFieldBinding<unknown>();
  return (
    <FieldFrame {...fieldProps} error={error}>
      <ChipGroup label={fieldProps.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
