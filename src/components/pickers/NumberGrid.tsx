import type { ReactElement } from 'react';

import { Box, Row } from '@/design-system';

import { getTouchGridStyle } from '../controls/touchTarget';
import { PickerCell } from './PickerCell';

interface NumberGridProps {
  label: string;
  /** The numbers as displayed, with any leading zero. */
  numbers: readonly string[];
  columnCount: number;
  value: string;
  onChange: (value: string) => void;
}

export function NumberGrid({
  label,
  numbers,
  columnCount,
  value,
  onChange,
}: NumberGridProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap={0} wrap style={getTouchGridStyle(columnCount)}>
      {numbers.map((number) => (
        // Rounding down keeps floating-point error from wrapping the last column.
        <Box key={number} style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          <PickerCell
            label={`${label} ${number}`}
            text={number}
            background="neutralTint"
            isSelected={number === value}
            onPress={() => onChange(number)}
          />
        </Box>
      ))}
    </Row>
  );
}
