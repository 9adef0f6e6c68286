import { addNetworkStateListener } from 'expo-network';

import type { Network } from './types';

export function createExpoNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    openSocket(url, protocols, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url, protocols);
      socket.addEventListener('open', onOpen);
      socket.addEventListener('message', onMessage);
      socket.addEventListener('close', onClose);
      return () => {
        socket.removeEventListener('close', onClose);
        socket.close();
      };
    },
    subscribeToConnectivity(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
  };
}
