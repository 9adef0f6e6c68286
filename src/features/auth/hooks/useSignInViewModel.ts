import { useState } from 'react';

import { useDescribeFailure } from '@/features/sync';
import { zSignInCodeRequest } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';
import { useRequest, useServices, type FailureCode } from '@/services';

export const CODE_LENGTH = 6;

export interface SignInViewModel {
  email: string;
  code: string;
  /** When the current code was sent, in epoch milliseconds; null on the email step. */
  codeSentAt: number | null;
  error: string | undefined;
  hasTimedOut: boolean;
  isSending: boolean;
  isVerifying: boolean;
  changeEmail(email: string): void;
  changeCode(text: string): void;
  sendCode(): void;
  verifyCode(): void;
  returnToEmail(): void;
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation(['auth', 'common']);
  const { session } = useServices();
  const { language: locale } = useFormat();
  const describeFailure = useDescribeFailure();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [codeSentAt, setCodeSentAt] = useState<number | null>(null);
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);

  const sending = useRequest(async () => {
    await session.requestCode({ email: email.trim(), locale });
    setCode('');
    setCodeSentAt(Date.now());
  });
  const verifying = useRequest((digits: string) =>
    session.signIn({ email: email.trim(), code: digits, locale }),
  );
  const failure = isEmailInvalid ? 'invalid_request' : (sending.failure ?? verifying.failure);

  function clearFailures(): void {
    setIsEmailInvalid(false);
    sending.clearFailure();
    verifying.clearFailure();
  }

  function describeSignInFailure(failureCode: FailureCode): string {
    switch (failureCode) {
      case 'invalid_request':
        return t('common:validation.email');
      case 'code_invalid':
      case 'code_expired':
      case 'mail_failed':
        return t(`failures.${failureCode}`);
      default:
        return describeFailure(failureCode);
    }
  }

  return {
    email,
    code,
    codeSentAt,
    error: failure ? describeSignInFailure(failure) : undefined,
    hasTimedOut: failure === 'timeout',
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    changeEmail(text) {
      clearFailures();
      setEmail(text);
    },
    changeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      if (digits === code) return;
      clearFailures();
      setCode(digits);
      if (digits.length === CODE_LENGTH) void verifying.send(digits);
    },
    sendCode() {
      clearFailures();
      if (zSignInCodeRequest.safeParse({ email: email.trim() }).success) void sending.send();
      else setIsEmailInvalid(true);
    },
    verifyCode: () => void verifying.send(code),
    returnToEmail() {
      clearFailures();
      setCodeSentAt(null);
    },
  };
}
