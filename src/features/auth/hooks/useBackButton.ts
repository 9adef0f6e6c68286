import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` on Android's back button, which would close the app in a step that is no route. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
