import { useFocusEffect } from 'expo-router';
import { BackHandler } from 'react-native';

/** Replaces the navigation of Android's back button with `onBack` while the screen is focused. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  });
}
