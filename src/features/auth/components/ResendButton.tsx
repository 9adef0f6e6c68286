import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  codeSentAt: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({ codeSentAt, isSending, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Read from the clock, because timers pause while the user is in the mail app.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - codeSentAt) / 1000);
      setSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [codeSentAt]);

  return (
    <Button
      variant="ghost"
      label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
      disabled={seconds > 0}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
