import { randomUUID } from 'node:crypto';

import { createItem } from '@/domain/items';
import { startServices } from '@/services/startServices';

import { MemoryDevice } from '../../dev/standIns/MemoryDevice';
import { MemoryNetwork } from '../../dev/standIns/MemoryNetwork';
import { MemoryServer } from '../../dev/standIns/MemoryServer';

export { ServerFailure } from '../../dev/standIns/MemoryServer';

export const EMAIL = 'sari@example.com';
export const TIME_ZONE = 'Asia/Jakarta';
/** Monday 11 January 2027, 10:00 in TIME_ZONE. Each test starts with fake timers at this time. */
export const NOW = '2027-01-11T03:00:00.000Z';

const phones = [];

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => phones.splice(0).forEach((phone) => phone.services?.stop()));

export function buildRecord(fields) {
  return { id: randomUUID(), createdAt: NOW, deletedAt: null, ...fields };
}

/** `input` is that of `createItem`, such as `{ schedule: { date: '2027-01-12' } }`. */
export function buildTask(title, input = {}) {
  return createItem({ id: randomUUID(), type: 'task', title, ...input }, NOW, TIME_ZONE);
}

/** The app's real services on a stand-in device, network and server. */
export class TestPhone {
  services;

  constructor(server = new MemoryServer()) {
    this.server = server;
    this.network = new MemoryNetwork(server);
    this.device = new MemoryDevice(this.network);
    phones.push(this);
  }

  get account() {
    return this.services.session.getAccount();
  }

  /** Starts the app, or restarts it with the same storage. */
  async launch() {
    await this.services?.session.getAccount()?.database.waitUntilStored();
    this.services?.stop();
    this.services = startServices(this.device);
    await (await this.services.loadAccount())?.sync.synchronize();
    return this;
  }

  async signIn(email = EMAIL) {
    const session = this.server.startSession(email);
    this.userId = session.userId;
    await this.device.secrets.set('session', JSON.stringify(session));
    return this.launch();
  }

  /** Writes `records`, such as `{ item: [task] }`, on the server and syncs them. */
  async receiveRecords(records) {
    this.server.putRecords(this.userId, records);
    await this.account.sync.synchronize();
  }

  listRecords(entity) {
    return this.account.database.listRecords(entity);
  }
}

/** Returns a signed-in phone whose user has finished onboarding and owns `records`. */
export async function startPhone(records = {}) {
  const phone = await new TestPhone().signIn();
  const profile = { ...phone.listRecords('profile')[0], onboardedAt: NOW };
  await phone.receiveRecords({ profile: [profile], ...records });
  return phone;
}
