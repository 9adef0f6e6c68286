import { useRef, useState } from 'react';

import { getFailureCode, type FailureCode } from './failures';

interface RequestState {
  isPending: boolean;
  failure: FailureCode | null;
}

export interface Request<Args extends unknown[]> extends RequestState {
  /** Never rejects, and ignores a call while the previous one is pending. */
  send(...args: Args): Promise<void>;
  clearFailure(): void;
}

/** Tracks the progress and the failure of an action that needs the server. */
export function useRequest<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Request<Args> {
  const [state, setState] = useState<RequestState>({ isPending: false, failure: null });
  const isRunning = useRef(false);

  async function send(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, failure: null });
    const failure = await action(...args).then(() => null, getFailureCode);
    isRunning.current = false;
    setState({ isPending: false, failure });
  }

  return {
    ...state,
    send,
    clearFailure: () => setState((current) => ({ ...current, failure: null })),
  };
}
