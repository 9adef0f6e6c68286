import { createStore } from 'zustand/vanilla';

import type { LocalDatabase } from '@/data/LocalDatabase';
import type { RecordWriter } from '@/data/RecordWriter';
import type { Api } from '@/generated/api';

import { getFailureCode, type FailureCode } from '../api/failures';
import type { DeviceServices, Unsubscribe } from '../device/types';
import { EventSocket } from './EventSocket';
import { pullChanges } from './pull';
import { pushMutations } from './push';
import { RetryTimer } from './RetryTimer';

// Event delivery is not guaranteed, so an open app also polls.
const POLL_INTERVAL_MS = 120_000;

export interface SyncState {
  /** Why the last sync failed, or null if it succeeded. */
  failure: FailureCode | null;
}

/** Decides when to sync, and runs one sync at a time. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({ failure: null }));

  private readonly retryTimer = new RetryTimer();
  private currentRun: Promise<void> | undefined;
  private isRequested = false;
  private isStarted = false;

  constructor(
    private readonly api: Api,
    private readonly database: LocalDatabase,
    private readonly writer: RecordWriter,
  ) {}

  /** Resolves after a push and a pull that began after this call. A failure is put in `store`. */
  synchronize(): Promise<void> {
    this.isRequested = true;
    // The microtask lets edits that were made together share one request.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  /** Syncs after each edit, server event, return to the foreground and change of network. */
  start(device: DeviceServices, token: string): Unsubscribe {
    const requestSync = (): void => void this.synchronize();
    const socket = new EventSocket(device.network, token, requestSync);
    const reconnectAndSync = (): void => {
      socket.connect();
      requestSync();
    };
    const pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
    const subscriptions = [
      device.subscribeToForeground(reconnectAndSync),
      device.network.subscribeToConnectivity(reconnectAndSync),
      this.database.store.subscribe((state, previous) => {
        if (state.pendingMutations.length > previous.pendingMutations.length) requestSync();
      }),
    ];
    this.isStarted = true;
    reconnectAndSync();

    return () => {
      this.isStarted = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      clearInterval(pollTimer);
      socket.disconnect();
      this.retryTimer.reset();
    };
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested) {
      this.isRequested = false;
      const failure = await this.pushAndPull();
      this.store.setState({ failure });
      if (failure && this.isStarted) this.retryTimer.schedule(() => void this.synchronize());
      else this.retryTimer.reset();
    }
    this.currentRun = undefined;
  }

  private async pushAndPull(): Promise<FailureCode | null> {
    try {
      await pushMutations(this.api, this.database);
      await pullChanges(this.api, this.database, this.writer);
      return null;
    } catch (error) {
      return getFailureCode(error);
    }
  }
}
