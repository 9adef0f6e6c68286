import { createStore } from 'zustand/vanilla';

import { TaskQueue } from '@/data/TaskQueue';
import type { Api, Session, SignInCodeRequest, SignInRequest } from '@/generated/api';
import { zSession } from '@/generated/api/zod.gen';

import { createApi, type SessionEndReason } from '../api/createApi';
import type { DeviceServices, Unsubscribe } from '../device/types';
import { openAccount, type Account } from './account';

const SESSION_SECRET = 'session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; account: Account };

/** Runs for as long as `account` is signed in. */
export type AccountService = (account: Account) => Unsubscribe;

/** Signs the device in and out. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));

  private readonly publicApi: Api;
  private readonly transitions = new TaskQueue();
  private runningServices: Unsubscribe[] = [];

  constructor(
    private readonly device: DeviceServices,
    private readonly accountServices: readonly AccountService[],
  ) {
    this.publicApi = createApi(device.network);
  }

  getAccount(): Account | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  /** Opens the stored session unless one is open. A failed read changes nothing in storage. */
  restoreSession(): Promise<Account | undefined> {
    return this.transitions.add(async () => {
      const { status } = this.store.getState();
      if (status === 'signedIn' || status === 'signedOut') return this.getAccount();
      try {
        const stored = await this.device.secrets.get(SESSION_SECRET);
        if (stored) await this.openSession(zSession.parse(JSON.parse(stored)));
        else this.store.setState({ status: 'signedOut', reason: null }, true);
      } catch {
        this.store.setState({ status: 'unreadable' }, true);
      }
      return this.getAccount();
    });
  }

  async requestCode(body: SignInCodeRequest): Promise<void> {
    await this.publicApi.requestSignInCode({ body });
  }

  signIn(request: Omit<SignInRequest, 'timeZone'>): Promise<void> {
    return this.transitions.add(async () => {
      const body = { ...request, timeZone: this.device.getTimeZone() };
      const { data: session } = await this.publicApi.verifySignInCode({ body });
      await this.device.secrets.set(SESSION_SECRET, JSON.stringify(session));
      await this.openSession(session);
    });
  }

  /** Erases the user's data from the device, unsynced edits included. Works offline. */
  signOut(account: Account): Promise<void> {
    const closing = this.closeSession(account, null);
    // If this fails, the session expires unused: its token no longer exists anywhere.
    account.api.endSession().catch(() => undefined);
    return closing;
  }

  async deleteAccount(account: Account): Promise<void> {
    await account.api.deleteAccount();
    await this.closeSession(account, 'account_deleted');
  }

  stopServices(): void {
    for (const stopService of this.runningServices.splice(0)) stopService();
  }

  private async openSession(session: Session): Promise<void> {
    const account: Account = await openAccount(
      this.device,
      session,
      (reason) => void this.closeSession(account, reason),
    );
    this.runningServices = this.accountServices.map((startService) => startService(account));
    this.store.setState({ status: 'signedIn', account }, true);
  }

  private closeSession(account: Account, reason: SessionEndReason | null): Promise<void> {
    return this.transitions.add(async () => {
      // A late 401 for an earlier session must not end the current one.
      if (this.getAccount() !== account) return;
      await this.device.secrets.delete(SESSION_SECRET);
      this.stopServices();
      this.store.setState({ status: 'signedOut', reason }, true);
      await account.erase({ shouldKeepQueue: reason === 'unauthorized' });
    });
  }
}
