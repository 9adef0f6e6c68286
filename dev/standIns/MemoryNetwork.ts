import { AxiosError, type AxiosAdapter } from 'axios';

import type { Network, SocketListeners, Unsubscribe } from '@/services/device/types';

import { ServerFailure, type MemoryServer } from './MemoryServer';

/** Connects one test device to a MemoryServer. */
export class MemoryNetwork implements Network {
  readonly apiUrl = 'https://beres.test';

  private isOnline = true;
  private readonly connectivityListeners = new Set<() => void>();

  constructor(public server: MemoryServer) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const url = new URL(config.url ?? '');
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const result = await this.server.handleRequest({
        route: `${config.method?.toUpperCase()} ${url.pathname}`,
        query: url.searchParams,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      });
      return { ...response, data: JSON.stringify(result) };
    } catch (error) {
      if (!(error instanceof ServerFailure)) throw error;
      const failure = { ...response, status: 400, data: { code: error.code, message: error.code } };
      throw new AxiosError(error.code, AxiosError.ERR_BAD_REQUEST, config, null, failure);
    }
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener());
  }

  openSocket(_url: string, _protocols: string[], { onMessage }: SocketListeners): Unsubscribe {
    const forwardEvent = (): void => {
      if (this.isOnline) onMessage();
    };
    this.server.changeListeners.add(forwardEvent);
    return () => this.server.changeListeners.delete(forwardEvent);
  }

  subscribeToConnectivity(listener: () => void): Unsubscribe {
    this.connectivityListeners.add(listener);
    return () => this.connectivityListeners.delete(listener);
  }
}
