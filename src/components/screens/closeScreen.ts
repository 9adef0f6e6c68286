import { router } from 'expo-router';

/** Goes back, or to the home tab if a link or notification opened the screen with no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
