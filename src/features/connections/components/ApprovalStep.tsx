import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Banner, Button, DetailScreen } from '@/components';
import { Row } from '@/design-system';
import type { ConnectionRequest } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useApprovalViewModel } from '../hooks/useApprovalViewModel';
import { OutcomeStep } from './OutcomeStep';
import { RequestDetails } from './RequestDetails';

interface ApprovalStepProps {
  request: ConnectionRequest;
  onRestart: () => void;
}

export function ApprovalStep({ request, onRestart }: ApprovalStepProps): ReactElement {
  const { t } = useTranslation('connections');
  const { outcome, pendingDecision, error, sendDecision } = useApprovalViewModel(request.id);
  if (outcome) {
    return <OutcomeStep outcome={outcome} clientName={request.clientName} onRestart={onRestart} />;
  }

  // The warning is in the footer, so that it is visible whenever Approve is.
  const footer = (
    <>
      <Banner tone="warning" icon={ShieldAlert} message={t('approval.warning')} />
      {error && <Banner tone="danger" message={error} />}
      <Row wrap>
        <Button
          isFlexible
          variant="neutral"
          label={t('approval.deny')}
          isLoading={pendingDecision === 'denied'}
          disabled={pendingDecision !== undefined}
          onPress={() => sendDecision('denied')}
        />
        <Button
          isFlexible
          label={t('approval.approve')}
          isLoading={pendingDecision === 'approved'}
          disabled={pendingDecision !== undefined}
          onPress={() => sendDecision('approved')}
        />
      </Row>
    </>
  );
  return (
    <DetailScreen title={t('approval.title')} footer={footer}>
      <RequestDetails request={request} />
    </DetailScreen>
  );
}
