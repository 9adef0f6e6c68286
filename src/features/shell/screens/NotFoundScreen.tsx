import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** An unknown link opens the app's first screen. */
export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
