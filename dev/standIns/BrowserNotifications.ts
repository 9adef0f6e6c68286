import { i18n } from '@/i18n';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
} from '@/services/reminders/types';

import { MemoryNotifications } from './MemoryNotifications';

/** Holds JSON such as `{"status":"blocked"}`. The app reads it on each return to the foreground. */
const PERMISSION_KEY = 'notificationPermission';
const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 10_000;

const TRAY_STYLE =
  'position:fixed;top:8px;left:8px;right:8px;z-index:9999;display:grid;gap:4px;pointer-events:none';
const BANNER_STYLE =
  'padding:12px 16px;border-radius:16px;background:#2b2f2e;color:#fff;font:14px/20px system-ui;white-space:pre-line';
const LINK_STYLE = 'margin-right:20px;font-weight:700;cursor:pointer;pointer-events:auto';

/** Shows notifications as banners on the page, while the page is open. */
export class BrowserNotifications extends MemoryNotifications {
  private readonly tray = document.body.appendChild(document.createElement('div'));

  constructor() {
    super();
    this.tray.style.cssText = TRAY_STYLE;
    setInterval(() => void this.fireDueNotifications(), POLL_INTERVAL_MS);
  }

  override async getPermission(): Promise<NotificationPermission> {
    super.updatePermission(JSON.parse(localStorage.getItem(PERMISSION_KEY) ?? '{}'));
    return this.permission;
  }

  override updatePermission(changes: Partial<NotificationPermission>): void {
    super.updatePermission(changes);
    localStorage.setItem(PERMISSION_KEY, JSON.stringify(this.permission));
  }

  override async openSystemSettings(): Promise<void> {
    this.updatePermission({ status: confirm('Allow notifications?') ? 'granted' : 'blocked' });
  }

  override async present(notification: LocalNotification): Promise<void> {
    await super.present(notification);
    if (!this.presented.has(notification.id)) return;
    const banner = this.tray.appendChild(document.createElement('aside'));
    banner.id = notification.id;
    banner.ariaLabel = 'Notification';
    banner.style.cssText = BANNER_STYLE;
    banner.append(`${notification.title}\n${notification.body}\n`);

    const addLink = (label: string, action: NotificationResponse['action']): void => {
      const link = banner.appendChild(document.createElement('a'));
      link.role = 'link';
      link.textContent = label;
      link.style.cssText = LINK_STYLE;
      link.onclick = () => void this.sendResponse(notification, action);
    };
    const t = i18n.getFixedT(this.language, 'reminders', 'actions');
    addLink('Open', 'open');
    if (notification.target.kind === 'bill') addLink(t('paid'), 'done');
    if (notification.target.kind === 'task') {
      addLink(t('done'), 'done');
      addLink(t('snooze'), 'snooze');
    }
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  override async dismiss(id: string): Promise<void> {
    await super.dismiss(id);
    document.getElementById(id)?.remove();
  }
}
