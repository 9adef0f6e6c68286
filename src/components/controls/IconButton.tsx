import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon, radii, useColors } from '@/design-system';

import { PressableScale } from './PressableScale';
import { touchTargetStyle } from './touchTarget';
import type { Action } from './types';

const VARIANTS = {
  surface: { fill: 'surface', content: 'text' },
  neutral: { fill: 'neutralTint', content: 'text' },
  plain: { fill: undefined, content: 'textSecondary' },
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentTint', content: 'accent' },
  danger: { fill: 'dangerTint', content: 'danger' },
} as const;

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  ...pressableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      style={[
        touchTargetStyle,
        { borderRadius: radii.full, backgroundColor: fill && colors[fill] },
        variant === 'surface' && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <Icon icon={icon} color={content} />
    </PressableScale>
  );
}
