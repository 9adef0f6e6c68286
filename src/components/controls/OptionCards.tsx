import type { ReactElement } from 'react';

import { Column, Row, Text, useColors } from '@/design-system';

import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { CheckMark } from './CheckMark';
import { PressableScale } from './PressableScale';
import type { SelectionProps } from './types';

export function OptionCards<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
          >
            <Card
              style={
                isSelected && {
                  borderColor: colors.accent,
                  boxShadow: `0 0 0 1px ${colors.accent}`,
                }
              }
            >
              <Row gap={12} align={option.description ? 'flex-start' : 'center'}>
                {option.icon && <IconTile icon={option.icon} tone={option.tone} />}
                <Column flex={1} gap={2}>
                  <Text weight="semibold">{option.label}</Text>
                  {option.description ? (
                    <Text variant="small" color="textSecondary">
                      {option.description}
                    </Text>
                  ) : null}
                </Column>
                <CheckMark isChecked={isSelected} />
              </Row>
            </Card>
          </PressableScale>
        );
      })}
    </Column>
  );
}
