import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components';
import { Row } from '@/design-system';
import { useTranslation } from '@/i18n';

export function ImportButtons(): ReactElement {
  const { t } = useTranslation('statements');
  return (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        size="small"
        icon={FileUp}
        label={t('title')}
        onPress={() => router.push('/import')}
      />
      <IconButton
        icon={FileClock}
        label={t('history.title')}
        onPress={() => router.push('/imports')}
      />
    </Row>
  );
}
