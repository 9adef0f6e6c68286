import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, sizes, Text, useColors } from '@/design-system';

import { PressableScale } from './PressableScale';
import type { SelectionProps, Action } from './types';

interface ChipProps extends Action {
  icon?: LucideIcon;
  /** Makes the chip a radio option. Without it the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'accent' : 'text';
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap={4}
        paddingX={12}
        paddingY={4}
        justify="center"
        radius="sheet"
        background={isSelected ? 'accentTint' : 'surface'}
        style={[styles.chip, { borderColor: isSelected ? colors.accent : colors.border }]}
      >
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="small" weight="medium" color={contentColor}>
          {label}
        </Text>
      </Row>
    </PressableScale>
  );
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 36-point chip to a full touch target and spaces wrapped lines.
  target: { paddingVertical: 4, maxWidth: '100%' },
  chip: { minHeight: 36, minWidth: sizes.touchTarget, borderWidth: 1 },
});
