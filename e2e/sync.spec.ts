import { mock } from 'node:test';

import axios, { AxiosError } from 'axios';
import fc from 'fast-check';

import { createItem } from '@/domain/items';
import { openAccount } from '@/services/session/account';

import { MemoryDevice } from '../dev/standIns/MemoryDevice';
import { expect, NOW, test } from './support/fixtures';

/** The app's real store and sync engine, on an unreliable connection to the real server. */
class SyncDevice {
  /** 'online', 'offline', or 'lossy', where each request arrives and its response is lost. */
  connection = 'online';

  constructor(server, session) {
    const httpAdapter = async (config) => {
      const response = this.connection !== 'offline' && (await axios.getAdapter('fetch')(config));
      if (this.connection === 'online') return response;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    };
    this.device = new MemoryDevice({ apiUrl: server.url, httpAdapter });
    this.session = session;
  }

  async restart() {
    await this.account?.database.waitUntilStored();
    this.account = await openAccount(this.device, this.session, () => undefined);
    return this;
  }

  async synchronize(connection = 'online') {
    this.connection = connection;
    await this.account.sync.synchronize();
  }

  getState() {
    const { tables, pendingMutations, rejectedMutations } = this.account.database.store.getState();
    return { items: Object.fromEntries(tables.item), pendingMutations, rejectedMutations };
  }
}

async function openDevices(server, deviceCount) {
  const devices = [];
  while (devices.length < deviceCount) {
    const session = await server.startSession('sari@example.com');
    devices.push(await new SyncDevice(server, session).restart());
  }
  return devices;
}

async function synchronizeAll(devices) {
  for (const device of [...devices, ...devices]) await device.synchronize();
}

function buildTask() {
  return createItem({ id: crypto.randomUUID(), type: 'task', title: 'task' }, NOW, 'Asia/Jakarta');
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    ...['create', 'title', 'title', 'notes', 'notes', 'delete'],
    ...['online', 'online', 'lossy', 'offline', 'restart'],
  ),
  taskIndex: fc.nat(5),
});

test('three devices converge on the latest write to each field', async ({ server }) => {
  const devices = await openDevices(server, 3);
  // Steps are a minute apart, so that request latency cannot reorder two edits.
  mock.timers.enable({ apis: ['Date'], now: Date.now() });

  async function runSteps(steps) {
    const firstTask = buildTask();
    const expected = { [firstTask.id]: { title: 'task', notes: null, deletedAt: null } };
    devices[0].account.writer.saveRecord('item', firstTask);
    await synchronizeAll(devices);

    for (const [stepIndex, { deviceIndex, action, taskIndex }] of steps.entries()) {
      mock.timers.tick(60_000);
      await server.setTime(new Date().toISOString());
      const device = devices[deviceIndex];
      const { writer, database } = device.account;
      const visibleIds = Object.keys(expected).filter(
        (id) => database.getRecord('item', id)?.deletedAt === null,
      );
      const id = visibleIds[taskIndex % visibleIds.length];

      if (action === 'create') {
        const task = buildTask();
        writer.saveRecord('item', task);
        expected[task.id] = { title: 'task', notes: null, deletedAt: null };
      } else if (action === 'restart') {
        await device.restart();
      } else if (['online', 'lossy', 'offline'].includes(action)) {
        await device.synchronize(action);
      } else if (id && action === 'delete') {
        writer.deleteRecords('item', [id]);
        expected[id].deletedAt = expect.any(String);
      } else if (id) {
        writer.updateRecords('item', [id], { [action]: `step ${stepIndex}` });
        Object.assign(expected[id], { [action]: `step ${stepIndex}`, deletedAt: null });
      }
    }
    await synchronizeAll(devices);

    const state = devices[0].getState();
    expect(state).toMatchObject({ items: expected, pendingMutations: [], rejectedMutations: [] });
    for (const device of devices) expect((await device.restart()).getState()).toEqual(state);
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 });
  await fc
    .assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270111, numRuns: 25 })
    .finally(() => mock.timers.reset());
});

test('S4: an edit whose response is lost applies once, and the queue goes on', async ({
  server,
}) => {
  const [phone, tablet] = await openDevices(server, 2);
  const [task, laterTask] = [buildTask(), buildTask()];
  phone.account.writer.saveRecord('item', task);
  phone.account.writer.updateRecords('item', [task.id], { title: 'response lost' });
  await phone.synchronize('lossy');
  await tablet.synchronize();
  tablet.account.writer.updateRecords('item', [task.id], { title: 'renamed afterwards' });
  await tablet.synchronize();

  phone.account.writer.saveRecord('item', laterTask);
  await synchronizeAll([phone, tablet]);

  expect(tablet.getState().items).toMatchObject({
    [task.id]: { title: 'renamed afterwards' },
    [laterTask.id]: { title: 'task' },
  });
});
