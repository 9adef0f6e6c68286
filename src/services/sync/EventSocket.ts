import type { Network, Unsubscribe } from '../device/types';
import { RetryTimer } from './RetryTimer';

/** Keeps a WebSocket open and calls `onSyncNeeded` whenever the server may have changes. */
export class EventSocket {
  private readonly retryTimer = new RetryTimer();
  private closeSocket: Unsubscribe | undefined;

  constructor(
    private readonly network: Network,
    private readonly token: string,
    private readonly onSyncNeeded: () => void,
  ) {}

  /** Replaces any open socket, which may have died silently in the background. */
  connect(): void {
    this.closeSocket?.();
    const url = `${this.network.apiUrl.replace(/^http/, 'ws')}/events`;
    this.closeSocket = this.network.openSocket(url, ['beres', this.token], {
      onOpen: () => {
        this.retryTimer.reset();
        this.onSyncNeeded();
      },
      onMessage: this.onSyncNeeded,
      onClose: () => this.retryTimer.schedule(() => this.connect()),
    });
  }

  disconnect(): void {
    this.retryTimer.reset();
    this.closeSocket?.();
  }
}
