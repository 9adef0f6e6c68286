import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';

import { Banner, Button, DetailScreen, EmptyState, GroupedList } from '@/components';
import type { Proposal } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/services';

import { ClosedProposalCard } from '../components/ClosedProposalCard';
import { PendingProposalCard } from '../components/PendingProposalCard';
import { useProposals } from '../hooks/useProposals';

export function ProposalsScreen(): ReactElement {
  const { t } = useTranslation('proposals');
  const isOffline = useIsOffline();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const proposals = useProposals();
  const pending = proposals.filter(({ status }) => status === 'pending');
  const closed = proposals.filter(({ status }) => status !== 'pending');

  function renderNotice(): ReactElement | undefined {
    if (pending.length > 0 && isOffline)
      return <Banner tone="warning" icon={CloudOff} message={t('offline')} />;
    if (pending.length === 0 && closed.length > 0)
      return <Banner tone="accent" icon={CircleCheck} message={t('nothingPending')} />;
    return undefined;
  }

  function renderProposal(proposal: Proposal): ReactElement {
    // The key keeps a recycled card from showing another proposal's request state.
    if (proposal.status === 'pending')
      return <PendingProposalCard key={proposal.id} proposal={proposal} />;
    const isExpanded = proposal.id === expandedId;
    return (
      <ClosedProposalCard
        proposal={proposal}
        isExpanded={isExpanded}
        onToggle={() => setExpandedId(isExpanded ? null : proposal.id)}
      />
    );
  }

  return (
    <DetailScreen title={t('title')} isScrollable={false}>
      <GroupedList
        variant="cards"
        sections={[
          { key: 'pending', title: t('pending'), count: pending.length, items: pending },
          { key: 'history', title: t('history'), items: closed },
        ]}
        getItemKey={(proposal) => proposal.id}
        renderItem={renderProposal}
        header={renderNotice()}
        empty={
          <EmptyState
            icon={Inbox}
            tone="warning"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button
              label={t('openRoutines')}
              variant="secondary"
              onPress={() => router.navigate('/routines')}
            />
            <Button
              label={t('openConnections')}
              variant="ghost"
              onPress={() => router.navigate('/connections')}
            />
          </EmptyState>
        }
      />
    </DetailScreen>
  );
}
