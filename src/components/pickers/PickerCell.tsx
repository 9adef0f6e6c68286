import type { ReactElement } from 'react';

import { Box, CHROME_MAX_FONT_SCALE, sizes, Text, type ColorName } from '@/design-system';

import { PressableScale } from '../controls/PressableScale';
import type { Action } from '../controls/types';

interface PickerCellProps extends Action {
  text: string;
  isSelected: boolean;
  /** The fill while not selected. */
  background?: ColorName;
  disabled?: boolean;
}

/** One number of a calendar or a number grid. */
export function PickerCell({
  label,
  text,
  isSelected,
  background,
  ...pressableProps
}: PickerCellProps): ReactElement {
  return (
    <PressableScale
      {...pressableProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic
      style={{ alignSelf: 'stretch', height: sizes.touchTarget, padding: 2 }}
    >
      <Box
        flex={1}
        align="center"
        justify="center"
        radius="control"
        background={isSelected ? 'accent' : background}
      >
        <Text
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {text}
        </Text>
      </Box>
    </PressableScale>
  );
}
