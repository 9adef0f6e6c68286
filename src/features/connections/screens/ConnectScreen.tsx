import { useState, type ReactElement } from 'react';

import type { ConnectionRequest } from '@/generated/api';

import { ApprovalStep } from '../components/ApprovalStep';
import { CodeEntryStep } from '../components/CodeEntryStep';

/** Reads no route parameter: the code must be typed, so that a forwarded link approves nothing. */
export function ConnectScreen(): ReactElement {
  const [request, setRequest] = useState<ConnectionRequest>();
  if (!request) return <CodeEntryStep onFound={setRequest} />;
  return <ApprovalStep request={request} onRestart={() => setRequest(undefined)} />;
}
