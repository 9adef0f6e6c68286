import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, radii, sizes, Text, useColors } from '@/design-system';

import { PressableScale } from './PressableScale';
import type { Action } from './types';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentTint', content: 'accent' },
  neutral: { fill: 'neutralTint', content: 'text' },
  ghost: { fill: undefined, content: 'accent' },
  onHero: { fill: 'heroAccent', content: 'hero' },
  danger: { fill: 'danger', content: 'onAccent' },
  dangerSecondary: { fill: 'dangerTint', content: 'danger' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Fills its row. Two in a wrapping row are equally wide, and stack if a label does not fit. */
  isFlexible?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  disabled,
  isFlexible,
  'aria-label': ariaLabel,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        isFlexible && styles.flexible,
        { backgroundColor: fill && colors[fill] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={content} />
      )}
      <Text
        variant={size === 'small' ? 'small' : 'body'}
        weight="semibold"
        color={content}
        align="center"
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: 24 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 16 },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: '48%', paddingHorizontal: 12 },
});
