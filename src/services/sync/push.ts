import type { LocalDatabase } from '@/data/LocalDatabase';
import type { Api } from '@/generated/api';

// A batch of the largest possible records stays under the server's 4 MB body limit.
const BATCH_SIZE = 50;

/** Sends the pending mutations in order, including those added meanwhile. */
export async function pushMutations(api: Api, database: LocalDatabase): Promise<void> {
  for (;;) {
    const mutations = database.store.getState().pendingMutations.slice(0, BATCH_SIZE);
    if (mutations.length === 0) return;
    const body = { sentAt: new Date().toISOString(), mutations };
    await database.applyPushResponse(mutations, (await api.pushMutations({ body })).data);
  }
}
