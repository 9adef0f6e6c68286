import type { LocalDatabase } from '@/data/LocalDatabase';
import { ENTITIES, type AnyRecord } from '@/data/records';
import type { RecordWriter } from '@/data/RecordWriter';
import type { Api, Entity, PullResponse, RecordKey } from '@/generated/api';

import { getFailureCode } from '../api/failures';

/** The entities that only the server creates, which a device therefore cannot upload again. */
const SERVER_ENTITIES: readonly Entity[] = [
  'profile',
  'parsedItem',
  'bankAccount',
  'statement',
  'connectedClient',
  'proposal',
  'summary',
];

// A page changes every shard of the partition index, so a long pull stores several at once.
const PAGES_PER_WRITE = 10;

async function fetchPage(api: Api, since: string | undefined): Promise<PullResponse> {
  return (await api.pullChanges({ query: { since } })).data;
}

/** Passes each page after `cursor` to `onPage`, and returns the last cursor. */
async function readPages(
  api: Api,
  cursor: string | undefined,
  onPage: (page: PullResponse, since: string | undefined, shouldStore: boolean) => Promise<void>,
): Promise<string> {
  let since = cursor;
  let page = await fetchPage(api, since);
  for (let pageCount = 1; page.hasMore; pageCount++) {
    // The next page downloads while this one is applied. A failed download also waits for this
    // page, because the caller then reads the cursor.
    const applying = onPage(page, since, pageCount % PAGES_PER_WRITE === 0);
    const fetching = fetchPage(api, page.cursor).finally(() => applying);
    const [nextPage] = await Promise.all([fetching, applying]);
    since = page.cursor;
    page = nextPage;
  }
  await onPage(page, since, true);
  return page.cursor;
}

export async function pullChanges(
  api: Api,
  database: LocalDatabase,
  writer: RecordWriter,
): Promise<void> {
  try {
    await readPages(api, database.cursor, (page, since, shouldStore) =>
      database.applyPage(page, since, shouldStore),
    );
  } catch (error) {
    if (getFailureCode(error) !== 'cursor_expired' || !database.cursor) throw error;
    await pullAllRecords(api, database, writer, database.cursor);
  }
}

/** Replaces the cache. It keeps `expiredCursor` until the end, so an interrupted run starts over. */
async function pullAllRecords(
  api: Api,
  database: LocalDatabase,
  writer: RecordWriter,
  expiredCursor: string,
): Promise<void> {
  const serverIds = new Set<string>();
  const cursor = await readPages(api, undefined, (page, _since, shouldStore) => {
    for (const { id } of [...Object.values(page.records).flat(), ...page.erased]) serverIds.add(id);
    return database.applyPage({ ...page, cursor: expiredCursor }, expiredCursor, shouldStore);
  });

  // The server lacks a cached record only after a restore from a backup.
  const lostKeys: RecordKey[] = [];
  for (const entity of ENTITIES) {
    await database.loadMonths(entity);
    const cachedRecords: AnyRecord[] = [...database.store.getState().tables[entity].values()];
    const lostRecords = cachedRecords.filter(({ id }) => !serverIds.has(id));
    uploadLostRecords(writer, entity, lostRecords);
    for (const { id } of lostRecords) lostKeys.push({ entity, id });
  }
  // An edit that was rejected for naming a lost record can follow that record's upload.
  database.retryRejections('unknown_reference');
  await database.applyPage({ records: {}, erased: lostKeys, cursor }, expiredCursor);
}

function uploadLostRecords(writer: RecordWriter, entity: Entity, records: AnyRecord[]): void {
  if (SERVER_ENTITIES.includes(entity)) return;
  const isFromAssistant = (record: AnyRecord): boolean =>
    'role' in record && record.role === 'assistant';
  writer.createRecords(
    entity,
    records.filter((record) => !isFromAssistant(record)),
  );
}
