import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner, Button, Card, useMaskAmounts } from '@/components';
import { Row, Text } from '@/design-system';
import { useDescribeFailure } from '@/features/sync';
import type { Proposal } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useDatabaseState } from '@/services';

import { findProposalConflict } from '../findProposalConflict';
import { useProposalDecision } from '../hooks/useProposalDecision';
import { ProposalDetails } from './ProposalDetails';
import { ProposalHeader } from './ProposalHeader';

export function PendingProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const maskAmounts = useMaskAmounts();
  const describeFailure = useDescribeFailure();
  const { pendingDecision, failure, sendDecision } = useProposalDecision(proposal.id);
  const conflicts = useDatabaseState(
    useShallow(({ tables }) =>
      proposal.changes.map((change) => findProposalConflict(change, tables)),
    ),
  );
  const hasConflict = conflicts.some(Boolean);

  return (
    <Card>
      <ProposalHeader proposal={proposal} />
      <Text variant="subheading">{maskAmounts(proposal.summary)}</Text>
      <ProposalDetails proposal={proposal} conflicts={conflicts} />
      {(hasConflict || failure === 'proposal_outdated') && (
        <Banner tone="warning" title={t('outdated.title')} message={t('outdated.message')} />
      )}
      {failure && failure !== 'proposal_outdated' && (
        <Banner tone="danger" message={describeFailure(failure)} />
      )}
      <Row wrap>
        <Button
          label={t('reject')}
          variant="neutral"
          size="small"
          isFlexible
          isLoading={pendingDecision === 'rejected'}
          disabled={pendingDecision === 'approved'}
          onPress={() => sendDecision('rejected')}
        />
        <Button
          label={t('approve')}
          size="small"
          isFlexible
          isLoading={pendingDecision === 'approved'}
          disabled={hasConflict || pendingDecision === 'rejected'}
          onPress={() => sendDecision('approved')}
        />
      </Row>
    </Card>
  );
}
