import { useTranslation } from '@/i18n';
import { getFailureCode, useAccount } from '@/services';

/** Short, because the form waits for the check before it saves. */
const CHECK_TIMEOUT_MS = 4000;

/**
 * The returned function resolves to an error message if the server refuses `instruction`. Any other
 * failure lets the form save, because sync applies the same check.
 */
export function useCheckInstruction(): (instruction: string) => Promise<string | undefined> {
  const { t } = useTranslation('routines');
  const { api } = useAccount();
  return async (instruction) => {
    const failure = await api
      .checkRoutine({ body: { instruction }, timeout: CHECK_TIMEOUT_MS })
      .then(() => null, getFailureCode);
    return failure === 'unsupported_instruction' ? t('form.unsupported') : undefined;
  };
}
