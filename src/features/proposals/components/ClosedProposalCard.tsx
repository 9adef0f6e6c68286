import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Card, useMaskAmounts } from '@/components';
import { Icon, Row, Text } from '@/design-system';
import type { Proposal } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { ProposalDetails } from './ProposalDetails';
import { ProposalHeader } from './ProposalHeader';

interface ClosedProposalCardProps {
  proposal: Proposal;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ClosedProposalCard({
  proposal,
  isExpanded,
  onToggle,
}: ClosedProposalCardProps): ReactElement {
  const { t } = useTranslation('proposals');
  const maskAmounts = useMaskAmounts();
  return (
    <Card onPress={onToggle}>
      <ProposalHeader proposal={proposal} />
      <Text numberOfLines={isExpanded ? undefined : 2}>{maskAmounts(proposal.summary)}</Text>
      {isExpanded && <ProposalDetails proposal={proposal} />}
      <Row gap={4}>
        <Text variant="small" weight="semibold" color="accent">
          {isExpanded ? t('hideChanges') : t('showChanges', { count: proposal.changes.length })}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="accent" />
      </Row>
    </Card>
  );
}
