import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button, useMaskAmounts } from '@/components';
import { Box, Icon, Row, Text } from '@/design-system';
import { usePendingProposals } from '@/features/proposals';
import type { Summary } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { ExpandableCard } from './ExpandableCard';

export function CheckInCard({ checkIn }: { checkIn: Summary }): ReactElement {
  const { t } = useTranslation('today');
  const maskAmounts = useMaskAmounts();
  const { clientName, idea, proposalId } = checkIn;
  const body = maskAmounts(checkIn.body);
  const isProposalPending = usePendingProposals().some(({ id }) => id === proposalId);

  function renderIdea(isExpanded: boolean): ReactElement | null {
    if (!idea) return null;
    return (
      <Box paddingX={8} paddingBottom={8}>
        <Box background="violetTint" radius="control">
          <Row align="flex-start" gap={12} padding={12} paddingBottom={isProposalPending ? 0 : 12}>
            <Icon icon={Lightbulb} color="violet" />
            <Text variant="small" flex={1} numberOfLines={isExpanded ? undefined : 3}>
              {maskAmounts(idea)}
            </Text>
          </Row>
          {isProposalPending && (
            <Button
              label={t('checkIn.review')}
              variant="ghost"
              size="small"
              onPress={() => router.navigate('/proposals')}
            />
          )}
        </Box>
      </Box>
    );
  }

  return (
    <ExpandableCard
      icon={Sparkles}
      tone="violet"
      title={t('checkIn.title', { clientName: clientName ?? '' })}
      preview={body}

      details={<Text variant="small">{body}</Text>}
      renderFooter={renderIdea}
    />
  );
}
