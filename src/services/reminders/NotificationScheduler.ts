import type { NotificationPlan } from './planNotifications';
import type { Notifications } from './types';

/** Makes the system's scheduled notifications equal to a plan, with as few calls as possible. */
export class NotificationScheduler {
  /**
   * The JSON of each notification that this process scheduled. A new process therefore schedules
   * all of them again: after a force stop, Android still lists notifications whose alarms are gone.
   */
  private readonly submittedById = new Map<string, string>();

  constructor(private readonly notifications: Notifications) {}

  /** Makes the next `applyPlan` schedule everything again, as a changed permission requires. */
  invalidateSchedule(): void {
    this.submittedById.clear();
  }

  async applyPlan({ upcoming, dueIds }: NotificationPlan): Promise<void> {
    const scheduledIds = new Set(await this.notifications.listScheduledIds());
    for (const id of this.submittedById.keys()) {
      if (!scheduledIds.has(id)) this.submittedById.delete(id);
    }

    // Cancelling comes first, so that the count stays under the limit of iOS.
    const plannedIds = new Set([...upcoming.map(({ id }) => id), ...dueIds]);
    const staleIds = [...scheduledIds].filter((id) => !plannedIds.has(id));
    await Promise.all(staleIds.map((id) => this.notifications.cancel(id)));

    // iOS rejects a time that has just passed, which must not stop the other notifications.
    await Promise.allSettled(
      upcoming.map(async (notification) => {
        const json = JSON.stringify(notification);
        if (this.submittedById.get(notification.id) === json) return;
        await this.notifications.schedule(notification);
        this.submittedById.set(notification.id, json);
      }),
    );
  }
}
