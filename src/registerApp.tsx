import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext, startServices } from '@/services';
import type { DeviceServices } from '@/services/device/types';

/** Starts the app on `device`. Both entry points call it, also for a launch with no screen. */
export function registerApp(device: DeviceServices): void {
  const services = startServices(device);
  const routes = require.context('../app', true, /\.tsx$/);

  function AppRoot(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(AppRoot);
}
