import { AxiosError, isAxiosError } from 'axios';

import type { ErrorCode } from '@/generated/api';
import { zApiError } from '@/generated/api/zod.gen';

/** The server's error code, or why no answer came. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export function getFailureCode(error: unknown): FailureCode {
  if (!isAxiosError(error)) return 'internal';
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  return zApiError.safeParse(error.response.data).data?.code ?? 'unavailable';
}
