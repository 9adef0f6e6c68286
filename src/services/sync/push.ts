import type { LocalDatabase } from '@/data/LocalDatabase';
import type { QueuedMutation } from '@/data/mutations';
import type { Api } from '@/generated/api';

// A batch of the largest possible records stays under the server's 4 MB body limit.
const BATCH_SIZE = 50;

// The server parses each message during the request, which must end within its timeout.
const MAX_MESSAGES_PER_BATCH = 5;

function selectBatch(pending: readonly QueuedMutation[]): QueuedMutation[] {
  const batch = pending.slice(0, BATCH_SIZE);
  const excessMessage = batch.filter(({ entity }) => entity === 'message')[MAX_MESSAGES_PER_BATCH];
  return excessMessage ? batch.slice(0, batch.indexOf(excessMessage)) : batch;
}

/** Sends the pending mutations in order, including those added meanwhile. */
export async function pushMutations(api: Api, database: LocalDatabase): Promise<void> {
  for (;;) {
    const mutations = selectBatch(database.store.getState().pendingMutations);
    if (mutations.length === 0) return;
    const body = { sentAt: new Date().toISOString(), mutations };
    await database.applyPushResponse(mutations, (await api.pushMutations({ body })).data);
  }
}
