import { useState } from 'react';

import { useToast } from '@/components';
import { playHaptic } from '@/design-system';
import { useTranslation } from '@/i18n';
import { getFailureCode, useAccount, useRequest, type FailureCode } from '@/services';

type Decision = 'approved' | 'rejected';

interface ProposalDecision {
  /** The decision that is being sent. */
  pendingDecision: Decision | null;
  failure: FailureCode | null;
  sendDecision: (decision: Decision) => Promise<void>;
}

export function useProposalDecision(id: string): ProposalDecision {
  const { t } = useTranslation('proposals');
  const { api, sync } = useAccount();
  const { showToast } = useToast();
  const [lastDecision, setLastDecision] = useState<Decision | null>(null);

  async function handleRefusal(error: unknown): Promise<never> {
    const code = getFailureCode(error);
    // A toast, because the card of a closed proposal leaves the screen with the sync.
    if (code === 'proposal_closed') showToast({ message: t('closed'), isError: true });
    if (code === 'proposal_closed' || code === 'proposal_outdated') await sync.synchronize();
    throw error;
  }

  const request = useRequest(async (decision: Decision) => {
    setLastDecision(decision);
    // The server can only detect a conflict with the edits that it has received.
    await sync.synchronize();
    const options = { path: { id } };
    const response =
      decision === 'approved' ? api.approveProposal(options) : api.rejectProposal(options);
    await response.catch(handleRefusal);
    await sync.synchronize();
    playHaptic('success');
    showToast({ message: t(`toasts.${decision}`) });
  });

  return {
    pendingDecision: request.isPending ? lastDecision : null,
    failure: request.failure === 'proposal_closed' ? null : request.failure,
    sendDecision: request.send,
  };
}
