import type { PushGateway } from '@/services/reminders/types';

/** Records its calls in memory and delivers nothing. */
export class RecordingPushGateway implements PushGateway {
  readonly tokens: string[] = [];
  readonly sends: { userId: string; title: string; body: string }[] = [];

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, title: string, body: string): Promise<void> {
    this.sends.push({ userId, title, body });
  }
}
