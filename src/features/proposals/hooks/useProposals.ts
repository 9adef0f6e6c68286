import { compareNewestFirst } from '@/domain/comparators';
import { isProposalPending } from '@/domain/proposals';
import type { Proposal } from '@/generated/api';
import { useNow, useRecords } from '@/services';

/** The server marks a proposal expired by a job, whose result an offline phone does not receive. */
function applyExpiry(proposal: Proposal, now: string): Proposal {
  const hasExpired = proposal.status === 'pending' && !isProposalPending(proposal, now);
  return hasExpired ? { ...proposal, status: 'expired' } : proposal;
}

/** All proposals with their current status, newest first. */
export function useProposals(): Proposal[] {
  const now = useNow();
  return useRecords('proposal')
    .map((proposal) => applyExpiry(proposal, now))
    .sort(compareNewestFirst);
}

export function usePendingProposals(): Proposal[] {
  return useProposals().filter(({ status }) => status === 'pending');
}
