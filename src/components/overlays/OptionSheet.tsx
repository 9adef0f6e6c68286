import type { ReactElement } from 'react';

import { Box, GUTTER, playHaptic } from '@/design-system';

import { CheckMark } from '../controls/CheckMark';
import type { SelectionProps } from '../controls/types';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of radio rows that closes on selection. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  isOpen,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} isOpen={isOpen} onClose={onClose}>
      <Box role="radiogroup" style={{ marginHorizontal: -GUTTER }}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            value={<CheckMark isChecked={option.value === value} />}
            onPress={() => {
              playHaptic('selection');
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Box>
    </Sheet>
  );
}
