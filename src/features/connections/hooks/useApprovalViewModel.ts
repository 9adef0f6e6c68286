import { useState } from 'react';

import { playHaptic } from '@/design-system';
import { useDescribeFailure } from '@/features/sync';
import { useAccount, useRequest } from '@/services';

type Decision = 'approved' | 'denied';
export type Outcome = Decision | 'expired';

interface ApprovalViewModel {
  outcome: Outcome | undefined;
  pendingDecision: Decision | undefined;
  error: string | undefined;
  sendDecision(decision: Decision): void;
}

export function useApprovalViewModel(requestId: string): ApprovalViewModel {
  const describeFailure = useDescribeFailure();
  const { api, sync } = useAccount();
  const [sentDecision, setSentDecision] = useState<Decision>();
  const [acceptedDecision, setAcceptedDecision] = useState<Decision>();

  const { send, isPending, failure } = useRequest(async (decision: Decision) => {
    setSentDecision(decision);
    const options = { path: { id: requestId } };
    if (decision === 'approved') {
      await api.approveConnectionRequest(options);
      playHaptic('success');
      void sync.synchronize();
    } else {
      await api.denyConnectionRequest(options);
    }
    setAcceptedDecision(decision);
  });

  return {
    outcome: failure === 'code_expired' ? 'expired' : acceptedDecision,
    pendingDecision: isPending ? sentDecision : undefined,
    error: failure ? describeFailure(failure) : undefined,
    sendDecision: send,
  };
}
