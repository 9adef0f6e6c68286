import { useState } from 'react';

import type { Message } from '@/generated/api';
import { useDatabaseState, useMonths, useUnloadedMonths } from '@/services';

import { listMessages } from '../history';

/** Months load until they add this many messages, which is more than a screen holds. */
const PAGE_SIZE = 20;

export interface ChatHistory {
  messages: readonly Message[];
  /** The state of the messages before `messages`. */
  status: 'loading' | 'failed' | 'ready';
  loadEarlier(): void;
  retry(): void;
}

export function useChatHistory(): ChatHistory {
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const table = useDatabaseState(({ tables }) => tables.message);
  const unloadedMonths = [...useUnloadedMonths('message'), ...useUnloadedMonths('parsedItem')];
  const nextMonth = unloadedMonths.sort().at(-1);
  const messages = listMessages(table, nextMonth);

  const months = nextMonth && messages.length < requestedCount ? [nextMonth] : [];
  const loads = [useMonths('message', months), useMonths('parsedItem', months)];

  return {
    messages,
    status: loads.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    loadEarlier: () => setRequestedCount(messages.length + PAGE_SIZE),
    retry: () => loads.forEach((load) => load.retry()),
  };
}
