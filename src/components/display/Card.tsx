import type { ReactElement } from 'react';

import { Column, useColors, type BoxProps } from '@/design-system';

import { PressableScale } from '../controls/PressableScale';

interface CardProps extends BoxProps {
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
}

export function Card({
  onPress,
  style,
  'aria-label': ariaLabel,
  ...boxProps
}: CardProps): ReactElement {
  const colors = useColors();
  const card = (
    <Column
      aria-label={onPress ? undefined : ariaLabel}
      background="surface"
      radius="card"
      padding={16}
      {...boxProps}
      style={[{ borderWidth: 1, borderColor: colors.border }, style]}
    />
  );
  return onPress ? (
    <PressableScale aria-label={ariaLabel} onPress={onPress}>
      {card}
    </PressableScale>
  ) : (
    card
  );
}
