import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, Logo, Screen } from '@/components';
import { Column, Text, useColors } from '@/design-system';
import { useSignOut } from '@/features/auth';
import { useTranslation } from '@/i18n';
import { useAccount, useIsOffline, useRecord } from '@/services';

import { FullScreenError } from './FullScreenError';

/** Renders `children` only after the first sync has delivered the profile. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { session } = useAccount();
  return useRecord('profile', session.userId) ? children : <FirstSyncProgress />;
}

function FirstSyncProgress(): ReactNode {
  const { t } = useTranslation(['sync', 'auth']);
  const { sync } = useAccount();
  const { accent } = useColors();
  const signOut = useSignOut();

  if (useIsOffline()) {
    return (
      <FullScreenError
        icon={CloudOff}
        title={t('failures.offline')}
        message={t('firstSyncFailed')}
        onRetry={() => sync.synchronize()}
        footer={<Button variant="ghost" label={t('auth:signOut')} onPress={signOut} />}
      />
    );
  }
  return (
    <Screen>
      <Column flex={1} gap={20} align="center" justify="center">
        <Logo size={72} />
        <Text color="textSecondary" align="center">
          {t('firstSync')}
        </Text>
        <ActivityIndicator color={accent} />
      </Column>
    </Screen>
  );
}
