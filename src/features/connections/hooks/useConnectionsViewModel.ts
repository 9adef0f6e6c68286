import { compareNewestFirst } from '@/domain/comparators';
import type { ConnectedClient } from '@/generated/api';
import { useRecords, useServices } from '@/services';

interface ConnectionsViewModel {
  address: string;
  /** The active clients, newest first. */
  clients: ConnectedClient[];
}

export function useConnectionsViewModel(): ConnectionsViewModel {
  const { apiUrl } = useServices().device.network;
  const clients = useRecords('connectedClient')
    .filter((client) => client.status === 'active')
    .sort(compareNewestFirst);
  return { address: `${apiUrl}/mcp`, clients };
}
