import type { ReactElement } from 'react';

import { Input, type InputProps } from '../controls/Input';
import { useFieldBinding } from './fieldBinding';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps = FieldProps & Omit<InputProps, 'aria-label' | 'value' | 'onChangeText'>;

export function TextField({
  label,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { value, setValue, error } = useFieldBinding<string | null>();
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <Input
        {...inputProps}
        aria-label={label}
        value={value ?? ''}
        onChangeText={setValue}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}

export function MultilineField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      multiline
      textAlignVertical="top"
      style={{ minHeight: 104, maxHeight: 220 }}
      {...props}
    />
  );
}
