import type { Unsubscribe } from '@/services/device/types';
import type { BackgroundWork } from '@/services/reminders/types';

/** Background work that runs only when a test asks for it. */
export class MemoryBackgroundWork implements BackgroundWork {
  isEnabled = false;

  private task: (() => Promise<void>) | undefined;
  private readonly listeners = new Set<() => void>();

  async runPeriodicTask(): Promise<void> {
    if (this.isEnabled) await this.task?.();
  }

  enterBackground(): void {
    this.listeners.forEach((listener) => listener());
  }

  definePeriodicTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async setPeriodicTaskEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  subscribeToBackground(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
