import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FullScreenError } from '../components/FullScreenError';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FullScreenError onRetry={retry} />;
}
