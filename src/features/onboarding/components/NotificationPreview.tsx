import type { ReactElement } from 'react';

import { Badge, Card, HeroCard, Logo } from '@/components';
import { Box, Row, Text } from '@/design-system';

interface NotificationPreviewProps {
  title: string;
  body: string;
  time: string;
  buttonLabels?: string[];
}

/** An illustration of a notification on the lock screen. */
export function NotificationPreview({
  title,
  body,
  time,
  buttonLabels,
}: NotificationPreviewProps): ReactElement {
  return (
    <Box aria-hidden>
      <HeroCard>
        <Text variant="display" color="onHero" align="center" isTabular>
          {time}
        </Text>
        <Card padding={12}>
          <Row gap={12} align="flex-start">
            <Logo size={36} />
            <Box flex={1}>
              <Text variant="small" weight="semibold">
                {title}
              </Text>
              <Text variant="small" color="textSecondary">
                {body}
              </Text>
              {buttonLabels && (
                <Row wrap paddingTop={8}>
                  {buttonLabels.map((label) => (
                    <Badge key={label} label={label} tone="accent" />
                  ))}
                </Row>
              )}
            </Box>
          </Row>
        </Card>
      </HeroCard>
    </Box>
  );
}
