import { Api } from '@/generated/api';
import { createClient } from '@/generated/api/client';

import type { Network } from '../device/types';
import { getFailureCode } from './failures';

const REQUEST_TIMEOUT_MS = 15_000;

export type SessionEndReason = 'unauthorized' | 'account_deleted';

interface Credentials {
  token: string;
  onSessionEnded(reason: SessionEndReason): void;
}

export function createApi(network: Network, credentials?: Credentials): Api {
  const client = createClient({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    auth: credentials?.token,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    throwOnError: true,
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    const code = getFailureCode(error);
    if (code === 'unauthorized' || code === 'account_deleted') credentials?.onSessionEnded(code);
    throw error;
  });
  return new Api({ client });
}
