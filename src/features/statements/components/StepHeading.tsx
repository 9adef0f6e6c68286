import type { ReactElement } from 'react';

import { Column, Text } from '@/design-system';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={4}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
