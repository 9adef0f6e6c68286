import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { TaskQueue } from '@/data/TaskQueue';
import type { Entity, Locale } from '@/generated/api';

import { getNow } from '../clock';
import type { Unsubscribe } from '../device/types';
import { resolveLanguage } from '../preferences';
import type { Account } from '../session/account';
import type { Services } from '../startServices';
import { applyAction, isTargetResolved } from './notificationActions';
import { NotificationScheduler } from './NotificationScheduler';
import { planNotifications } from './planNotifications';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  NotificationTarget,
} from './types';

const DEBOUNCE_MS = 1000;
/** Replaces the notifications that have fired while the app stays open. */
const REFILL_INTERVAL_MS = 15 * 60_000;

const PLANNED_ENTITIES: readonly Entity[] = [
  'profile',
  'item',
  'goal',
  'bill',
  'billPayment',
  'receivable',
  'repayment',
];

interface ReminderState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** The target of a tapped notification, until a screen has opened it. */
  tappedTarget: NotificationTarget | null;
}

type Dependencies = Pick<Services, 'device' | 'clock' | 'preferences' | 'session' | 'loadAccount'>;

/** Keeps the system's notifications in sync with the account, and handles responses to them. */
export class ReminderService {
  readonly store = createStore<ReminderState>(() => ({ permission: null, tappedTarget: null }));

  private readonly notifications: Notifications;
  private readonly scheduler: NotificationScheduler;
  private readonly reconciliations = new TaskQueue();
  private readonly actionRuns = new Map<string, Promise<void>>();
  private appliedLanguage: Locale | undefined;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Dependencies) {
    this.notifications = services.device.notifications;
    this.scheduler = new NotificationScheduler(this.notifications);
  }

  /** Must run while the bundle loads, because a launch for a background task renders nothing. */
  start(): Unsubscribe {
    const { device, session } = this.services;
    this.notifications.setResponseHandler((response) => this.handleResponse(response));
    device.backgroundWork.definePeriodicTask(() => this.syncInBackground());
    void this.refreshPermission();

    const subscriptions = [
      device.subscribeToForeground(() => void this.refreshPermission()),
      session.store.subscribe(({ status }) => {
        // An unreadable session is not a sign-out, so its notifications stay.
        if (status !== 'signedIn' && status !== 'signedOut') return;
        void device.backgroundWork.setPeriodicTaskEnabled(status === 'signedIn');
        if (status === 'signedOut') void this.clearNotifications();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Reconciles after each change to an input of the plan, for as long as `account` is signed in. */
  watchAccount({ database }: Account): Unsubscribe {
    const { device, clock, preferences } = this.services;
    const refillTimer = setInterval(() => this.requestReconciliation(), REFILL_INTERVAL_MS);
    const subscriptions = [
      database.store.subscribe(({ tables }, previous) => {
        const hasChanged = (entity: Entity): boolean => tables[entity] !== previous.tables[entity];
        if (PLANNED_ENTITIES.some(hasChanged)) this.requestReconciliation();
      }),
      clock.subscribe(({ timeZone }, previous) => {
        if (timeZone !== previous.timeZone) this.requestReconciliation();
      }),
      preferences.subscribe(({ language, areAmountsMasked }, previous) => {
        if (language === previous.language && areAmountsMasked === previous.areAmountsMasked)
          return;
        this.requestReconciliation();
      }),
      device.subscribeToForeground(() => this.requestReconciliation()),
      device.backgroundWork.subscribeToBackground(() => {
        if (this.debounceTimer !== undefined) void this.reconcileNotifications();
      }),
    ];
    this.requestReconciliation();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearInterval(refillTimer);
      clearTimeout(this.debounceTimer);
    };
  }

  /** Shows the system dialog or settings page that grants what is still missing. */
  async requestPermission(): Promise<NotificationPermission> {
    const { status } = await this.notifications.getPermission();
    if (status === 'granted') await this.notifications.requestExactAlarms();
    else if (status === 'blocked') await this.notifications.openSystemSettings();
    else await this.notifications.requestPermission();
    return this.refreshPermission();
  }

  private async refreshPermission(): Promise<NotificationPermission> {
    const permission = await this.notifications.getPermission();
    const previous = this.store.getState().permission;
    if (shallow(permission, previous)) return permission;
    this.store.setState({ permission });
    if (previous) {
      this.scheduler.invalidateSchedule();
      void this.reconcileNotifications();
    }
    return permission;
  }

  private requestReconciliation(): void {
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.reconcileNotifications(), DEBOUNCE_MS);
  }

  private reconcileNotifications(): Promise<void> {
    clearTimeout(this.debounceTimer);
    this.debounceTimer = undefined;
    return this.reconciliations.add(async () => {
      const account = this.services.session.getAccount();
      if (!account) return;
      await this.scheduleNotifications(account);
      for (const { id, target } of await this.notifications.listPresented()) {
        if (isTargetResolved(account, target)) await this.notifications.dismiss(id);
      }
    });
  }

  private async scheduleNotifications({ database, session }: Account): Promise<void> {
    const { device, preferences } = this.services;
    const language = resolveLanguage(preferences.getState().language);
    if (language !== this.appliedLanguage) await this.notifications.applyLanguage(language);
    this.appliedLanguage = language;

    const profile = database.getRecord('profile', session.userId);
    if (!profile) return;
    const { summaryFireTimes, areAmountsMasked } = preferences.getState();
    const plan = planNotifications({
      records: {
        items: database.listRecords('item'),
        goals: database.listRecords('goal'),
        bills: database.listRecords('bill'),
        billPayments: database.listRecords('billPayment'),
        receivables: database.listRecords('receivable'),
        repayments: database.listRecords('repayment'),
      },
      summaryTime: profile.summaryTime,
      summaryFireTimes,
      areAmountsMasked,
      language,
      now: getNow(),
      timeZone: device.getTimeZone(),
    });
    if (!shallow(plan.summaryFireTimes, summaryFireTimes)) {
      preferences.setState({ summaryFireTimes: plan.summaryFireTimes });
    }
    await this.scheduler.applyPlan(plan);
  }

  private clearNotifications(): Promise<void> {
    this.store.setState({ tappedTarget: null });
    return this.reconciliations.add(() => {
      this.services.preferences.setState({ summaryFireTimes: {} });
      return this.notifications.clearAll();
    });
  }

  private async handleResponse(response: NotificationResponse): Promise<void> {
    if (response.action === 'open') return this.store.setState({ tappedTarget: response.target });
    // Android reports one press to both the background task and the listener.
    const key = `${response.id} ${response.action}`;
    if (!this.actionRuns.has(key)) this.actionRuns.set(key, this.runAction(response));
    await this.actionRuns.get(key);
  }

  private async runAction(response: NotificationResponse): Promise<void> {
    const account = await this.services.loadAccount();
    if (!account) return;
    applyAction(account, response, getNow(), this.services.device.getTimeZone());
    await account.database.waitUntilStored();
    await this.notifications.dismiss(response.id);
    await this.syncInBackground();
  }

  private async syncInBackground(): Promise<void> {
    const account = await this.services.loadAccount();
    // The system may end the task while the sync waits for the network.
    await this.reconcileNotifications();
    await account?.sync.synchronize();
    await this.reconcileNotifications();
  }
}
