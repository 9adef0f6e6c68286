import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import { Box, Column, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { CopyButton } from './CopyButton';

export function CheckInGuide(): ReactElement {
  const { t } = useTranslation('connections');
  const prompt = t('checkIn.prompt');
  return (
    <RowGroup title={t('checkIn.title')}>
      <ListRow
        icon={Sunrise}
        tone="warning"
        title={t('checkIn.plan')}
        subtitle={t('checkIn.message')}
      />
      <Column padding={16}>
        <Text variant="small">{t('checkIn.instruction')}</Text>
        <Box padding={12} radius="control" background="background">
          <Text selectable variant="small" color="textSecondary">
            {prompt}
          </Text>
        </Box>
        <CopyButton
          variant="secondary"
          text={prompt}
          label={t('checkIn.copy')}
          copiedMessage={t('checkIn.copied')}
        />
      </Column>
    </RowGroup>
  );
}
