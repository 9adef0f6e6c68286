import type { ReactNode } from 'react';

import { useBackButton } from '@/components';
import { ChooseAiStep } from '@/features/ai';

import { useOnboardingViewModel } from '../hooks/useOnboardingViewModel';
import { NotificationsStep } from './NotificationsStep';
import { SummaryTimeStep } from './SummaryTimeStep';

/** Shows the remaining onboarding steps in place of `children`. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { stepName, ...stepProps } = useOnboardingViewModel();
  useBackButton(stepProps.onBack);

  switch (stepName) {
    case 'ai':
      return <ChooseAiStep {...stepProps} />;
    case 'summaryTime':
      return <SummaryTimeStep {...stepProps} />;
    case 'notifications':
      return <NotificationsStep {...stepProps} />;
    case undefined:
      return children;
  }
}
