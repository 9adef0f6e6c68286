import type { ReactElement } from 'react';

import { Button, StepScreen } from '@/components';
import { usePermissionProblem } from '@/features/reminders';
import { useFormat, useTranslation } from '@/i18n';
import { useServices } from '@/services';

import type { StepProps } from '../hooks/useOnboardingViewModel';
import { NotificationPreview } from './NotificationPreview';

const EXAMPLE_TIME = '16:00';

/** Gives the reason before the system asks: for notifications, then on Android for exact alarms. */
export function NotificationsStep({ progress, onBack, onDone }: StepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'reminders', 'common']);
  const { formatTime } = useFormat();
  const { reminders } = useServices();
  const question = usePermissionProblem() === 'inexact' ? 'exactAlarms' : 'notifications';

  async function requestPermission(): Promise<void> {
    const { status, areAlarmsExact } = await reminders.requestPermission();
    const hasNextQuestion = question === 'notifications' && status === 'granted' && !areAlarmsExact;
    if (!hasNextQuestion) onDone();
  }

  return (
    <StepScreen
      progress={progress.stepCount > 1 ? progress : undefined}
      onBack={onBack}
      title={t(`${question}.title`)}
      message={t(`${question}.message`)}
      footer={
        <>
          <Button label={t(`${question}.allow`)} onPress={requestPermission} />
          <Button label={t('skip')} variant="ghost" onPress={onDone} />
        </>
      }
    >
      <NotificationPreview
        time={formatTime(EXAMPLE_TIME)}
        title={t('notifications.example')}
        body={`${t('common:dates.today')}, ${formatTime(EXAMPLE_TIME)}`}
        buttonLabels={[t('reminders:actions.done'), t('reminders:actions.snooze')]}
      />
    </StepScreen>
  );
}
