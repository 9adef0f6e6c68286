import { randomInt, randomUUID } from 'node:crypto';

import { applyMutation, type QueuedMutation } from '@/data/mutations';
import type { AnyRecord, RecordOf } from '@/data/records';
import type {
  Entity,
  ErrorCode,
  PullResponse,
  PushResponse,
  RecordSet,
  Session,
} from '@/generated/api';

export interface ServerRequest {
  /** Such as `POST /sync`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
  token: string | undefined;
}

/** Thrown by a handler to answer with an error code. */
export class ServerFailure extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

interface Row {
  userId: string;
  entity: Entity;
  record: AnyRecord;
  revision: number;
}

function groupRecords(rows: Row[]): RecordSet {
  const records: Partial<Record<Entity, AnyRecord[]>> = {};
  for (const { entity, record } of rows) (records[entity] ??= []).push(record);
  return records as RecordSet;
}

/** Sign-in and sync in memory, for the app's tests. Mutations apply in order of arrival. */
export class MemoryServer {
  /** The last sign-in code of each email. */
  readonly codes = new Map<string, string>();
  /** The user id of each session token. */
  readonly sessions = new Map<string, string>();
  /** Adds or replaces routes. */
  readonly handlers = new Map<string, (request: ServerRequest) => unknown>();
  readonly changeListeners = new Set<() => void>();

  private readonly userIds = new Map<string, string>();
  private readonly rows = new Map<string, Row>();
  private readonly appliedMutationIds = new Set<string>();
  private revision = 0;

  startSession(email: string): Session {
    const session = { token: randomUUID(), userId: this.userIds.get(email) ?? this.addUser(email) };
    this.sessions.set(session.token, session.userId);
    return session;
  }

  /** Writes `records` as the server or another device would. */
  putRecords(userId: string, records: RecordSet): void {
    for (const [entity, entityRecords] of Object.entries(records)) {
      for (const record of entityRecords) this.putRecord(userId, entity as Entity, record);
    }
    this.changeListeners.forEach((listener) => listener());
  }

  /** Includes deleted records. */
  listRecords<E extends Entity>(userId: string, entity: E): RecordOf<E>[] {
    return groupRecords(this.listRows(userId, 0))[entity] ?? [];
  }

  handleRequest(request: ServerRequest): unknown {
    const handler = this.handlers.get(request.route);
    if (handler) return handler(request);
    if (request.route.startsWith('POST /auth/')) return this.handleSignIn(request);

    const userId = this.sessions.get(request.token ?? '');
    if (!userId) throw new ServerFailure('unauthorized');
    switch (request.route) {
      case 'GET /sync':
        return this.pullChanges(userId, Number(request.query.get('since')));
      case 'POST /sync':
        return this.pushMutations(userId, request.body as { mutations: QueuedMutation[] });
      case 'DELETE /auth/session':
        return this.sessions.delete(request.token ?? '');
      default:
        throw new ServerFailure('not_found');
    }
  }

  private handleSignIn({ route, body }: ServerRequest): Session | undefined {
    const { email, code } = body as { email: string; code?: string };
    if (route === 'POST /auth/code') {
      this.codes.set(email, String(randomInt(100_000, 1_000_000)));
      return undefined;
    }
    if (code !== this.codes.get(email)) throw new ServerFailure('code_invalid');
    return this.startSession(email);
  }

  private addUser(email: string): string {
    const id = randomUUID();
    this.userIds.set(email, id);
    this.putRecord(id, 'profile', {
      id,
      email,
      timeZone: 'Asia/Jakarta',
      locale: 'en',
      summaryTime: '07:00',
      aiMode: 'builtin',
      aiKey: null,
      onboardedAt: null,
      createdAt: new Date().toISOString(),
      deletedAt: null,
    });
    return id;
  }

  private pullChanges(userId: string, revision: number): PullResponse {
    if (Number.isNaN(revision) || revision > this.revision)
      throw new ServerFailure('cursor_expired');
    const records = groupRecords(this.listRows(userId, revision));
    return { records, erased: [], cursor: String(this.revision), hasMore: false };
  }

  private pushMutations(userId: string, request: { mutations: QueuedMutation[] }): PushResponse {
    for (const mutation of request.mutations) {
      if (this.appliedMutationIds.has(mutation.id)) continue;
      this.appliedMutationIds.add(mutation.id);
      const current = this.rows.get(userId + mutation.record.id)?.record;
      this.putRecords(userId, { [mutation.entity]: [applyMutation(current, mutation)] });
    }
    const rows = request.mutations.flatMap(({ record }) => this.rows.get(userId + record.id) ?? []);
    return { records: groupRecords(rows), rejections: [] };
  }

  private putRecord(userId: string, entity: Entity, record: AnyRecord): void {
    this.rows.set(userId + record.id, { userId, entity, record, revision: ++this.revision });
  }

  private listRows(userId: string, afterRevision: number): Row[] {
    return [...this.rows.values()].filter(
      (row) => row.userId === userId && row.revision > afterRevision,
    );
  }
}
