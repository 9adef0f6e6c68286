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
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return { address: `${apiUrl}/mcp`, clients };
}
