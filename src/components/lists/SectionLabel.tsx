import type { ReactElement, ReactNode } from 'react';

import { Row, Text, type ColorName } from '@/design-system';

export interface SectionLabelProps {
  title: string;
  color?: ColorName;
  count?: number;
  /** Shown at the right, for example the section's total. */
  trailing?: ReactNode;
}

export function SectionLabel({
  title,
  color = 'textSecondary',
  count,
  trailing,
}: SectionLabelProps): ReactElement {
  return (
    <Row wrap paddingX={4} justify="space-between" style={{ rowGap: 2 }}>
      <Row style={{ flexShrink: 1 }}>
        <Text role="heading" variant="overline" color={color}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color}>
            {count}
          </Text>
        )}
      </Row>
      {trailing}
    </Row>
  );
}
