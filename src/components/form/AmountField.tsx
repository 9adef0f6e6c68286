import { useState, type ReactElement } from 'react';

import { fonts, Text, textStyles } from '@/design-system';
import { formatAmountInput, parseAmountInput } from '@/domain/money';

import { Input } from '../controls/Input';
import { useFieldBinding } from './fieldBinding';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Thirteen digits and their separators: the longest amount whose minor units are a safe integer. */
const MAX_TEXT_LENGTH = 17;

/** Edits an amount in minor units. An empty field has the value null. */
export function AmountField({
  autoFocus,
  ...fieldProps
}: FieldProps & { autoFocus?: boolean }): ReactElement {
  const { value, setValue, error } = useFieldBinding<number | null>();
  // The value alone cannot represent a decimal part in progress, such as "," or ",0".
  const [typedText, setTypedText] = useState('');
  const typedDecimals =
    parseAmountInput(typedText) === value ? /\d(,\d{0,2})$/.exec(typedText)?.[1] : undefined;
  const formattedText = formatAmountInput(value);

  return (
    <FieldFrame {...fieldProps} error={error}>
      <Input
        aria-label={fieldProps.label}
        inputMode="numeric"
        placeholder="0"
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={autoFocus}
        value={typedDecimals ? formattedText.replace(/(,\d+)?$/, typedDecimals) : formattedText}
        onChangeText={(text) => {
          setTypedText(text);
          setValue(parseAmountInput(text));
        }}
        isInvalid={error !== undefined}
        leading={
          <Text variant="heading" color="textSecondary">
            Rp
          </Text>
        }
        style={{ fontFamily: fonts.semibold, fontSize: textStyles.heading.fontSize }}
      />
    </FieldFrame>
  );
}
