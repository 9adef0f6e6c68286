import type { Notifications, PushGateway } from './types';

/** With no push vendor, a device's token is its user's id, and it can reach only itself. */
export function createLocalPushGateway(
  notifications: Notifications,
  generateId: () => string,
): PushGateway {
  let registeredToken: string | undefined;
  return {
    async register(token) {
      registeredToken = token;
    },
    async send(userId, title, body) {
      if (userId !== registeredToken) return;
      await notifications.present({ id: generateId(), title, body, target: { kind: 'proposal' } });
    },
  };
}
