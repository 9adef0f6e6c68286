import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SignInScreen } from '@/features/auth';
import { formScreenOptions, stackScreenOptions } from '@/features/navigation';
import { OnboardingGate } from '@/features/onboarding';
import { NotificationNavigator } from '@/features/reminders';
import { SyncAlerts } from '@/features/sync';
import { useTranslation } from '@/i18n';
import { AccountContext, useServices } from '@/services';

import { FirstSyncGate } from '../components/FirstSyncGate';
import { FullScreenError } from '../components/FullScreenError';

const FORM_ROUTE_PREFIX = 'edit/';

/** Shows sign-in in place of the requested route, so that a link still opens afterwards. */
export function SignedInLayout(): ReactElement {
  const { t } = useTranslation('sync');
  const services = useServices();
  const state = useStore(services.session.store);

  if (state.status === 'signedOut') return <SignInScreen signOutReason={state.reason} />;
  if (state.status !== 'signedIn') {
    return <FullScreenError message={t('unreadableStorage')} onRetry={services.loadAccount} />;
  }
  return (
    <AccountContext value={state.account}>
      <FirstSyncGate>
        <SyncAlerts />
        <OnboardingGate>
          <Stack
            screenOptions={({ route }) => ({
              ...stackScreenOptions,
              ...(route.name.startsWith(FORM_ROUTE_PREFIX) && formScreenOptions),
            })}
          />
          <NotificationNavigator />
        </OnboardingGate>
      </FirstSyncGate>
    </AccountContext>
  );
}
