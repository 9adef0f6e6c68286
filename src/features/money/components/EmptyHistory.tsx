import type { ReactElement } from 'react';

import { Box, Text } from '@/design-system';

export function EmptyHistory({ message }: { message: string }): ReactElement {
  return (
    <Box padding={32}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Box>
  );
}
