import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, Column, GUTTER } from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from './ScreenHeader';

interface TabScreenProps {
  title: string;
  /** Shown beside the title, for the sync indicator. */
  status?: ReactNode;
  /** Icon buttons before the settings button. */
  actions?: ReactNode;
  /** Fixed under the header, for a segmented control or search field. */
  toolbar?: ReactNode;
  /** Fills the rest of the screen and provides its own scrolling and gutters. */
  children: ReactNode;
}

export function TabScreen({
  title,
  status,
  actions,
  toolbar,
  children,
}: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Box flex={1} background="background" style={{ paddingTop: top }}>
      <ScreenHeader title={title} status={status}>
        {actions}
        <IconButton
          icon={Settings}
          label={t('actions.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      {toolbar && (
        <Column gap={8} paddingX={GUTTER} paddingBottom={8}>
          {toolbar}
        </Column>
      )}
      <Box flex={1}>{children}</Box>
    </Box>
  );
}
