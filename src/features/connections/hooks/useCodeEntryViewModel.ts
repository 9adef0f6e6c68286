import { useState } from 'react';

import { useDescribeFailure } from '@/features/sync';
import type { ConnectionRequest } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useRequest, type FailureCode } from '@/services';

import { formatLinkingCode, isLinkingCodeComplete } from '../linkingCode';

interface CodeEntryViewModel {
  code: string;
  isComplete: boolean;
  isPending: boolean;
  error: string | undefined;
  changeCode(text: string): void;
  submitCode(): void;
}

export function useCodeEntryViewModel(
  onFound: (request: ConnectionRequest) => void,
): CodeEntryViewModel {
  const { t } = useTranslation('connections');
  const describeFailure = useDescribeFailure();
  const { api } = useAccount();
  const [code, setCode] = useState('');
  const lookup = useRequest(async (completeCode: string) => {
    const { data } = await api.lookUpConnectionRequest({ body: { code: completeCode } });
    onFound(data);
  });

  function submitIfComplete(formattedCode: string): void {
    if (isLinkingCodeComplete(formattedCode)) void lookup.send(formattedCode);
  }

  function describeError(failure: FailureCode): string {
    return failure === 'code_invalid' ? t('code.invalid') : describeFailure(failure);
  }

  return {
    code,
    isComplete: isLinkingCodeComplete(code),
    isPending: lookup.isPending,
    error: lookup.failure ? describeError(lookup.failure) : undefined,
    changeCode(text) {
      const formattedCode = formatLinkingCode(text);
      // An ignored keystroke must not send the same code again, because lookups are rate limited.
      if (formattedCode === code) return;
      setCode(formattedCode);
      lookup.clearFailure();
      submitIfComplete(formattedCode);
    },
    submitCode: () => submitIfComplete(code),
  };
}
