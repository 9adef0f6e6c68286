import type { StoreApi } from 'zustand/vanilla';

import { startClock, type ClockState } from './clock';
import type { DeviceServices } from './device/types';
import { createPreferences, type Preferences } from './preferences';
import { announceProposals } from './reminders/announceProposals';
import { ReminderService } from './reminders/ReminderService';
import type { Account } from './session/account';
import { reportDeviceSettings } from './session/reportDeviceSettings';
import { SessionManager } from './session/SessionManager';

/** The app's state outside React, shared by the screens and the background tasks. */
export interface Services {
  device: DeviceServices;
  clock: StoreApi<ClockState>;
  preferences: StoreApi<Preferences>;
  session: SessionManager;
  reminders: ReminderService;
  /** Resolves once the stored session is open, or to undefined if nobody is signed in. */
  loadAccount(): Promise<Account | undefined>;
  stop(): void;
}

export function startServices(device: DeviceServices): Services {
  const clock = startClock(device);
  const preferences = createPreferences(device.storage);
  const session: SessionManager = new SessionManager(device, [
    (account) => account.sync.start(device, account.session.token),
    (account) => reportDeviceSettings(account, clock.store, preferences.store),
    (account) => reminders.watchAccount(account),
    (account) => announceProposals(account, device.pushGateway, preferences.store),
  ]);

  const core = {
    device,
    clock: clock.store,
    preferences: preferences.store,
    session,
    loadAccount: () => preferences.load().then(() => session.restoreSession()),
  };
  const reminders = new ReminderService(core);
  const stopReminders = reminders.start();

  void core.loadAccount();
  return {
    ...core,
    reminders,
    stop() {
      stopReminders();
      session.stopServices();
      clock.stop();
    },
  };
}
