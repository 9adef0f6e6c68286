import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Card, IconTile, PressableScale } from '@/components';
import { Box, Column, Icon, Row, Text, type Tone } from '@/design-system';

interface ExpandableCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Shown while the card is collapsed. */
  preview: string;
  /** Truncates `preview`. */
  previewLineCount?: number;
  /** Replaces the preview when the card is expanded. Without it, the card does not expand. */
  details?: ReactNode;
  renderFooter?: (isExpanded: boolean) => ReactNode;
}

export function ExpandableCard({
  icon,
  tone,
  title,
  preview,
  previewLineCount,
  details,
  renderFooter,
}: ExpandableCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasVisibleDetails = isExpanded && Boolean(details);
  const heading = (
    <Row gap={12} paddingX={16} paddingY={12}>
      <IconTile icon={icon} tone={tone} />
      <Box flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {!hasVisibleDetails && (
          <Text variant="small" color="textSecondary" numberOfLines={previewLineCount}>
            {preview}
          </Text>
        )}
      </Box>
      {details ? (
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      ) : null}
    </Row>
  );
  return (
    <Card padding={0} gap={0} style={{ overflow: 'hidden' }}>
      {details ? (
        <PressableScale aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          {heading}
        </PressableScale>
      ) : (
        heading
      )}
      {hasVisibleDetails && (
        <Column paddingX={16} paddingBottom={16}>
          {details}
        </Column>
      )}
      {renderFooter?.(isExpanded)}
    </Card>
  );
}
