import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components';
import { Box } from '@/design-system';
import { useTranslation } from '@/i18n';

import type { Outcome } from '../hooks/useApprovalViewModel';

const OUTCOME_APPEARANCE = {
  approved: { icon: Check, tone: 'accent' },
  denied: { icon: Ban, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'warning' },
} as const;

interface OutcomeStepProps {
  outcome: Outcome;
  clientName: string;
  onRestart: () => void;
}

export function OutcomeStep({ outcome, clientName, onRestart }: OutcomeStepProps): ReactElement {
  const { t } = useTranslation(['connections', 'common']);
  // Every outcome offers a new code, because the next "Open Beres" link returns to this screen.
  const footer = (
    <>
      <Button label={t('common:actions.done')} onPress={() => router.dismissTo('/connections')} />
      <Button label={t('enterNewCode')} variant="ghost" onPress={onRestart} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Box aria-live="polite" flex={1} justify="center">
        <EmptyState
          {...OUTCOME_APPEARANCE[outcome]}
          title={t(`outcomes.${outcome}.title`, { name: clientName })}
          message={t(`outcomes.${outcome}.message`, { name: clientName })}
        />
      </Box>
    </Screen>
  );
}
