import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { BackgroundWork } from './types';

const PERIODIC_TASK = 'background-sync';
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

export const expoBackgroundWork: BackgroundWork = {
  definePeriodicTask(task) {
    defineTask(PERIODIC_TASK, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setPeriodicTaskEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(PERIODIC_TASK, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(PERIODIC_TASK),
  subscribeToBackground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
};
