import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Entity, ErrorCode, PullResponse, PushResponse } from '@/generated/api';

import type { MutationQueue } from './MutationQueue';
import { applyMutation, type QueuedMutation } from './mutations';
import { isMonthlyEntity, type MonthlyEntity } from './partitions';
import type { RecordCache } from './RecordCache';
import {
  createEmptyTables,
  ENTITIES,
  listLiveRecords,
  type AnyRecord,
  type RecordOf,
  type Tables,
} from './records';
import { TaskQueue } from './TaskQueue';

export interface DatabaseState {
  /** The cached records with the pending mutations applied. */
  tables: Tables;
  /** The cached months that are not in `tables` yet, newest first. */
  unloadedMonths: Readonly<Record<MonthlyEntity, readonly string[]>>;
  pendingMutations: readonly QueuedMutation[];
  rejectedMutations: readonly QueuedMutation[];
  hasWriteFailed: boolean;
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** One user's data on this device: the server's records, overlaid with the edits it lacks. */
export class LocalDatabase {
  readonly store = createStore<DatabaseState>(() => ({
    tables: createEmptyTables(),
    unloadedMonths: { message: [], parsedItem: [], transaction: [], summary: [] },
    pendingMutations: [],
    rejectedMutations: [],
    hasWriteFailed: false,
  }));

  private readonly cacheTasks = new TaskQueue();

  constructor(
    private readonly cache: RecordCache,
    private readonly queue: MutationQueue,
  ) {
    this.publishState(ENTITIES);
  }

  get cursor(): string | undefined {
    return this.cache.cursor;
  }

  /** Also returns a deleted record. */
  getRecord<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    return this.store.getState().tables[entity].get(id);
  }

  listRecords<E extends Entity>(entity: E): readonly RecordOf<E>[] {
    return listLiveRecords<E>(this.store.getState().tables[entity]);
  }

  /** Loads the cached `months` of `entity`, or all of them. */
  loadMonths(entity: Entity, months?: readonly string[]): Promise<void> {
    return this.cacheTasks.add(async () => {
      await this.cache.loadMonths(entity, months);
      this.publishState([]);
    });
  }

  /** Shows `mutations` at once and stores them in the background. */
  enqueueMutations(mutations: readonly QueuedMutation[]): void {
    for (const mutation of mutations) this.queue.add(mutation);
    this.publishState(mutations.map(({ entity }) => entity));
    this.queue.writeMutations().catch(() => this.store.setState({ hasWriteFailed: true }));
  }

  applyPushResponse(sent: readonly QueuedMutation[], response: PushResponse): Promise<void> {
    return this.changeCache(async () => {
      await this.cache.applyChanges(response.records, []);
      this.queue.settle(
        new Set(sent.map(({ id }) => id)),
        new Map(response.rejections.map(({ mutationId, error }) => [mutationId, error.code])),
      );
      return sent.map(({ entity }) => entity);
    });
  }

  /**
   * Advances the cursor only from `previousCursor`; a corrupt entry may have invalidated it since.
   * Without `shouldStore`, the page and its cursor are stored with the next change.
   */
  applyPage(
    page: Omit<PullResponse, 'hasMore'>,
    previousCursor: string | undefined,
    shouldStore = true,
  ): Promise<void> {
    return this.changeCache(async () => {
      await this.cache.applyChanges(page.records, page.erased);
      if (this.cache.cursor === previousCursor) this.cache.cursor = page.cursor;
      return [];
    }, shouldStore);
  }

  /** Moves the mutations that were rejected with `code` to the end of the queue. */
  retryRejections(code: ErrorCode): void {
    const rejected = this.queue
      .listRejected()
      .filter(({ rejectionCode }) => rejectionCode === code);
    this.queue.settle(new Set(rejected.map(({ id }) => id)));
    this.enqueueMutations(rejected.map(({ rejectionCode, ...mutation }) => mutation));
  }

  dismissRejections(): Promise<void> {
    return this.changeCache(async () => {
      this.queue.settle(new Set(this.queue.listRejected().map(({ id }) => id)));
      return [];
    });
  }

  /** Resolves once the earlier edits are stored, which a background task awaits before it ends. */
  waitUntilStored(): Promise<void> {
    return this.changeCache(async () => []);
  }

  /** `change` returns the entities whose pending mutations it changed. */
  private changeCache(change: () => Promise<Entity[]>, shouldStore = true): Promise<void> {
    return this.cacheTasks.add(async () => {
      this.publishState(await change());
      if (!shouldStore) return;
      let hasWriteFailed = false;
      try {
        await this.queue.writeMutations();
        await this.cache.writeChanges();
        await this.queue.deleteSettled();
      } catch {
        // Sync goes on from memory, and the next change tries the writes again.
        hasWriteFailed = true;
      }
      this.store.setState({ hasWriteFailed });
    });
  }

  private publishState(mutatedEntities: readonly Entity[]): void {
    const state = this.store.getState();
    const pendingMutations = this.queue.listPending();
    const entities = new Set([...mutatedEntities, ...this.cache.takeChangedEntities()]);
    const tables = [...entities].map((entity) => [
      entity,
      this.buildTable(entity, pendingMutations),
    ]);
    const unloadedMonths = [...entities]
      .filter(isMonthlyEntity)
      .map((entity) => [
        entity,
        reuseIfEqual(state.unloadedMonths[entity], this.cache.listUnloadedMonths(entity)),
      ]);
    this.store.setState({
      tables: reuseIfEqual(state.tables, { ...state.tables, ...Object.fromEntries(tables) }),
      unloadedMonths: { ...state.unloadedMonths, ...Object.fromEntries(unloadedMonths) },
      pendingMutations: reuseIfEqual(state.pendingMutations, pendingMutations),
      rejectedMutations: reuseIfEqual(state.rejectedMutations, this.queue.listRejected()),
    });
  }

  private buildTable(entity: Entity, mutations: QueuedMutation[]): Map<string, AnyRecord> {
    const table = new Map(this.cache.getTable(entity));
    for (const mutation of mutations) {
      const { id } = mutation.record;
      if (mutation.entity === entity) table.set(id, applyMutation(table.get(id), mutation));
    }
    return table;
  }
}
