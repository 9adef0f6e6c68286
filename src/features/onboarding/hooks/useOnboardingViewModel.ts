import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePermissionProblem } from '@/features/reminders';
import { getNow, useAccount, useProfile, useServices } from '@/services';

const STEP_NAMES = ['ai', 'summaryTime', 'notifications'] as const;

export interface StepProps {
  progress: { step: number; stepCount: number };
  onBack: (() => void) | undefined;
  onDone: () => void;
}

interface OnboardingViewModel extends StepProps {
  /** Undefined when nothing is left to ask. */
  stepName: (typeof STEP_NAMES)[number] | undefined;
}

export function useOnboardingViewModel(): OnboardingViewModel {
  const { preferences, reminders } = useServices();
  const { writer } = useAccount();
  const { id: userId, onboardedAt } = useProfile();
  const problem = usePermissionProblem();
  const stepIndex = useStore(preferences, ({ onboarding }) =>
    onboarding?.userId === userId ? onboarding.completedStepCount : 0,
  );

  // The permission belongs to the device, so each further device asks for it once.
  const isFurtherDevice = onboardedAt !== null && stepIndex < STEP_NAMES.length;
  const canAsk = problem === 'requestable' || problem === 'inexact';
  const isPermissionKnown = useStore(reminders.store, ({ permission }) => Boolean(permission));

  // With nothing to ask, onboarding ends now, or a later change would replace the open screen.
  useEffect(() => {
    if (!isFurtherDevice || !isPermissionKnown || canAsk) return;
    preferences.setState({ onboarding: { userId, completedStepCount: STEP_NAMES.length } });
  }, [isFurtherDevice, isPermissionKnown, canAsk, preferences, userId]);

  function goToStep(completedStepCount: number): void {
    if (completedStepCount === STEP_NAMES.length && !onboardedAt) {
      writer.updateRecords('profile', [userId], { onboardedAt: getNow() });
    }
    preferences.setState({ onboarding: { userId, completedStepCount } });
  }

  if (onboardedAt) {
    return {
      stepName: isFurtherDevice && canAsk ? 'notifications' : undefined,
      progress: { step: 1, stepCount: 1 },
      onBack: undefined,
      onDone: () => goToStep(STEP_NAMES.length),
    };
  }
  return {
    stepName: STEP_NAMES[stepIndex],
    progress: { step: stepIndex + 1, stepCount: STEP_NAMES.length },
    onBack: stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined,
    onDone: () => goToStep(stepIndex + 1),
  };
}
