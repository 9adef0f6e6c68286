import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';

import { Card, IconTile } from '@/components';
import { Box, Row, Text, type Tone } from '@/design-system';

interface FileCardProps {
  fileName: string;
  subtitle?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function FileCard({
  fileName,
  subtitle,
  tone = 'neutral',
  children,
}: FileCardProps): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={FileText} tone={tone} />
        <Box flex={1}>
          <Text weight="medium" numberOfLines={2}>
            {fileName}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Box>
      </Row>
      {children}
    </Card>
  );
}
