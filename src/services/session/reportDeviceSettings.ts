import type { StoreApi } from 'zustand/vanilla';

import type { ClockState } from '../clock';
import type { Unsubscribe } from '../device/types';
import { resolveLanguage, type Preferences } from '../preferences';
import type { Account } from './account';

/**
 * Writes the device's time zone and language to the profile, but only when they change on this
 * device. Otherwise a tablet left at home would undo each change made by a travelling phone.
 */
export function reportDeviceSettings(
  { session: { userId }, database, writer }: Account,
  clock: StoreApi<ClockState>,
  preferences: StoreApi<Preferences>,
): Unsubscribe {
  function reportChanges(): void {
    const { language, reportedProfile } = preferences.getState();
    const reported = reportedProfile?.userId === userId ? reportedProfile : undefined;
    const { timeZone } = clock.getState();
    const locale = resolveLanguage(language);
    const changes = {
      ...(timeZone !== reported?.timeZone && { timeZone }),
      ...(locale !== reported?.locale && { locale }),
    };
    if (Object.keys(changes).length === 0 || !database.getRecord('profile', userId)) return;
    preferences.setState({ reportedProfile: { userId, timeZone, locale } });
    writer.updateRecords('profile', [userId], changes);
  }

  reportChanges();
  const subscriptions = [
    clock.subscribe(reportChanges),
    preferences.subscribe(reportChanges),
    database.store.subscribe((state, previous) => {
      if (state.tables.profile !== previous.tables.profile) reportChanges();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
