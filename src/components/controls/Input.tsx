import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { Box, fonts, Row, sizes, textStyles, useColors } from '@/design-system';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A themed text input that is bound to no form. */
export function Input({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputOutline isFocused={isFocused} isInvalid={isInvalid}>
      {leading && <Box style={styles.leading}>{leading}</Box>}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text, paddingLeft: leading ? 8 : 16 }, style]}
      />
      {trailing}
    </InputOutline>
  );
}

interface InputOutlineProps {
  isFocused: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputOutline({ isFocused, isInvalid, children }: InputOutlineProps): ReactElement {
  const colors = useColors();
  const tone = isInvalid ? 'danger' : 'accent';
  return (
    <Row
      gap={0}
      background="surface"
      radius="control"
      style={[
        styles.outline,
        { borderColor: isFocused || isInvalid ? colors[tone] : colors.border },
        isFocused && { boxShadow: `0 0 0 3px ${colors[`${tone}Tint`]}` },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, paddingRight: 4 },
  leading: { paddingLeft: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingVertical: 12,
    paddingRight: 12,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    // InputOutline draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
