import type { Proposal } from '@/generated/api';

import { compareInstants } from './dates';

/** The stored status can lag behind the expiry, as it does offline. */
export function isProposalPending({ status, expiresAt }: Proposal, now: string): boolean {
  return status === 'pending' && compareInstants(expiresAt, now) > 0;
}
