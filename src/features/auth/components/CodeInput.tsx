import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Box, CHROME_MAX_FONT_SCALE, Row, Text, useColors } from '@/design-system';

import { CODE_LENGTH } from '../hooks/useSignInViewModel';

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

/** One transparent input over a box for each digit, so that autofill and paste work as usual. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const colors = useColors();

  function getBorderColor(index: number): string {
    if (isInvalid) return colors.danger;
    return index === value.length ? colors.accent : colors.border;
  }

  return (
    <Box>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Box
            key={index}
            flex={1}
            align="center"
            justify="center"
            background="surface"
            radius="control"
            style={[styles.digit, { borderColor: getBorderColor(index) }]}
          >
            <Text variant="title" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {value[index]}
            </Text>
          </Box>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  digit: { minHeight: 60, borderWidth: 1.5 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
