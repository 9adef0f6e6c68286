import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { PressableScale } from './PressableScale';
import { touchTargetStyle } from './touchTarget';
import type { CheckableProps } from './types';

export function Checkbox({ label, isChecked, onChange, disabled }: CheckableProps): ReactElement {
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      hasHaptic
      onPress={() => onChange(!isChecked)}
      style={touchTargetStyle}
    >
      <CheckMark isChecked={isChecked} />
    </PressableScale>
  );
}
