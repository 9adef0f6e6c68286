import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon, Row, Text, type Tone } from '@/design-system';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  maxFontSizeMultiplier?: number;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  maxFontSizeMultiplier,
}: BadgeProps): ReactElement {
  return (
    <Row
      gap={4}
      paddingX={8}
      paddingY={4}
      radius="full"
      background={`${tone}Tint`}
      style={{ flexShrink: 1 }}
    >
      {icon && <Icon icon={icon} size={12} strokeWidth={2.5} color={tone} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Row>
  );
}
