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
  /** Shown on two lines at most while the card is collapsed. */
  preview: string;
  /** Applies until the user toggles the card. */
  isExpandedByDefault?: boolean;
  /** Replaces the preview when the card is expanded. Without it, the card does not expand. */
  details?: ReactNode;
  renderFooter?: (isExpanded: boolean) => ReactNode;
}

export function ExpandableCard({
  icon,
  tone,
  title,
  preview,
  isExpandedByDefault = false,
  details,
  renderFooter,
}: ExpandableCardProps): ReactElement {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  const hasVisibleDetails = isExpanded && Boolean(details);
  const heading = (
    <Row gap={12} paddingX={16} paddingY={12}>
      <IconTile icon={icon} tone={tone} />
      <Box flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {!hasVisibleDetails && (
          <Text variant="small" color="textSecondary" numberOfLines={2}>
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
        <PressableScale aria-expanded={isExpanded} onPress={() => setIsExpandedByUser(!isExpanded)}>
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
