import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { ErrorState, Screen } from '@/components';
import { Box } from '@/design-system';

type FullScreenErrorProps = ComponentProps<typeof ErrorState> & { footer?: ReactNode };

export function FullScreenError({ footer, ...errorProps }: FullScreenErrorProps): ReactElement {
  return (
    <Screen footer={footer}>
      <Box flex={1} justify="center">
        <ErrorState {...errorProps} />
      </Box>
    </Screen>
  );
}
