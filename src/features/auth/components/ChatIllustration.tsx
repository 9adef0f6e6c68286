import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow, RECORD_APPEARANCE, RowGroup } from '@/components';
import { Box, Column, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

/** On a shorter screen the picture would push the email field out of view. */
const MIN_WINDOW_HEIGHT = 760;

const CARD_KINDS = ['grocery', 'appointment', 'transaction'] as const;

/** Shows what the app does: one message, and the cards that it becomes. */
export function ChatIllustration(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;

  return (
    <Column aria-hidden gap={8}>
      <Box
        background="hero"
        radius="card"
        paddingX={16}
        paddingY={12}
        style={{ alignSelf: 'flex-end', maxWidth: '82%', borderBottomRightRadius: 4 }}
      >
        <Text color="onHero">{t('example.message')}</Text>
      </Box>
      <RowGroup>
        {CARD_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...RECORD_APPEARANCE[kind]}
            title={t(`example.${kind}.title`)}
            value={t(`example.${kind}.value`)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
