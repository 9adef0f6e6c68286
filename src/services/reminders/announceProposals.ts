import type { StoreApi } from 'zustand/vanilla';

import { isProposalPending } from '@/domain/proposals';
import { i18n } from '@/i18n';

import { getNow } from '../clock';
import type { Unsubscribe } from '../device/types';
import { resolveLanguage, type Preferences } from '../preferences';
import type { Account } from '../session/account';
import type { PushGateway } from './types';

/** Sends one notification for each pending proposal that a sync adds, except in the first sync. */
export function announceProposals(
  { session: { userId }, database, sync }: Account,
  pushGateway: PushGateway,
  preferences: StoreApi<Preferences>,
): Unsubscribe {
  let hasSynced = database.cursor !== undefined;
  void pushGateway.register(userId);

  const subscriptions = [
    sync.store.subscribe(({ failure }) => {
      hasSynced ||= failure === null;
    }),
    database.store.subscribe(({ tables }, previous) => {
      if (!hasSynced || tables.proposal === previous.tables.proposal) return;
      const t = i18n.getFixedT(resolveLanguage(preferences.getState().language), 'reminders');
      for (const proposal of database.listRecords('proposal')) {
        if (!isProposalPending(proposal, getNow()) || previous.tables.proposal.has(proposal.id))
          continue;
        void pushGateway.send(
          userId,
          t('proposalTitle', { name: proposal.proposerName }),
          proposal.summary,
        );
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
