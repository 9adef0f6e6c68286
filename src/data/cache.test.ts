import { buildRecord, buildTask, EMAIL, startPhone, TIME_ZONE } from '@/testing/phone';

function buildTasks(length) {
  return Array.from({ length }, (_, index) => buildTask(`task ${index}`));
}

function buildTransaction(date) {
  const fields = { description: 'kopi', amountMinor: -100, category: null, merchant: null };
  return buildRecord({ ...fields, date, statementId: null });
}

function buildMessage(createdAt) {
  const fields = { role: 'user', text: 'halo', status: 'parsed', typedAt: createdAt, createdAt };
  return buildRecord({ ...fields, timeZone: TIME_ZONE, replyToId: null, fallbackReason: null });
}

async function relaunchOffline(phone) {
  phone.network.setOnline(false);
  await phone.launch();
}

test('S7: 10,000 cached records and an offline task load after a restart', async () => {
  const phone = await startPhone({ item: buildTasks(10_000) });
  phone.network.setOnline(false);
  phone.account.writer.saveRecord('item', buildTask('added offline'));

  await phone.launch();

  expect(phone.listRecords('item')).toHaveLength(10_001);
});

test('the storage holds none of the user’s text', async () => {
  const phone = await startPhone({ item: [buildTask('rahasia tersinkron')] });
  phone.network.setOnline(false);
  phone.account.writer.saveRecord('item', buildTask('rahasia antre'));
  await phone.account.database.waitUntilStored();

  const stored = [...phone.device.storage.entries].flat();
  const decoded = stored.map((value) => Buffer.from(value, 'base64').toString());
  expect(stored.join()).toContain('/queue/');
  expect([...stored, ...decoded].join()).not.toMatch(new RegExp(`rahasia|${EMAIL}`));
});

test('an edit writes a small amount whatever the number of records', async () => {
  const tasks = buildTasks(2000);
  const phone = await startPhone({ item: tasks });
  const multiSet = jest.spyOn(phone.device.storage, 'multiSet');

  phone.account.writer.updateRecords('item', [tasks[700].id], { title: 'renamed' });
  await phone.account.sync.synchronize();

  expect(multiSet.mock.calls.flat(3).join('').length).toBeLessThan(30_000);
});

test('transactions load one month at a time', async () => {
  const january = buildTransaction('2027-01-05');
  const phone = await startPhone({ transaction: [buildTransaction('2026-12-05'), january] });
  await relaunchOffline(phone);
  expect(phone.listRecords('transaction')).toEqual([]);

  await phone.account.database.loadMonths('transaction', ['2027-01']);

  expect(phone.listRecords('transaction')).toEqual([january]);
});

test('a transaction moved out of an unloaded month leaves no copy there', async () => {
  const transaction = buildTransaction('2026-12-05');
  const phone = await (await startPhone({ transaction: [transaction] })).launch();

  await phone.receiveRecords({ transaction: [{ ...transaction, date: '2027-01-05' }] });
  await relaunchOffline(phone);
  await phone.account.database.loadMonths('transaction', ['2026-12']);

  expect(phone.listRecords('transaction')).toEqual([]);
});

test('a new message writes nothing for the messages of other months', async () => {
  const oldMessages = Array.from({ length: 2000 }, () => buildMessage('2026-12-05T00:00:00Z'));
  const phone = await startPhone({ message: oldMessages });
  const multiSet = jest.spyOn(phone.device.storage, 'multiSet');

  await phone.receiveRecords({ message: [buildMessage('2027-01-05T00:00:00Z')] });

  expect(multiSet.mock.calls.flat(3).join('').length).toBeLessThan(800);
});

test('an erased message leaves no copy in an unloaded month', async () => {
  const message = buildMessage('2026-12-05T00:00:00Z');
  const phone = await (await startPhone({ message: [message] })).launch();
  const { database } = phone.account;
  const erased = [{ entity: 'message', id: message.id }];

  await database.applyPage({ records: {}, erased, cursor: database.cursor }, database.cursor);
  await relaunchOffline(phone);
  await phone.account.database.loadMonths('message');

  expect(phone.listRecords('message')).toEqual([]);
});

test('a cache stored by version 1.0.0 opens whole', async () => {
  const phone = await startPhone();
  const { cryptography, secrets, storage } = phone.device;
  const cipher = await cryptography.createCipher(await secrets.get('storageKey'));
  const tasks = buildTasks(50).map((task) => ({ ...task, notes: 'x'.repeat(200) }));
  const message = buildMessage('2026-12-05T00:00:00Z');
  const entries = {
    'item#0': tasks,
    'message/2026-12#0': [message],
    [`index/${message.id.slice(0, 2)}`]: { [message.id]: 'message/2026-12' },
  };
  for (const [key, value] of Object.entries(entries)) {
    const ciphertext = await cipher.encrypt(JSON.stringify(value));
    storage.entries.set(`v1/${phone.userId}/cache/${key}`, ciphertext);
  }

  await relaunchOffline(phone);
  await phone.account.database.loadMonths('message');

  expect([...phone.listRecords('item'), ...phone.listRecords('message')]).toEqual([
    ...tasks,
    message,
  ]);
});

test('a failed read at start-up changes nothing, and a retry loads everything', async () => {
  const phone = await startPhone({ item: buildTasks(3) });
  const expectedEntries = new Map(phone.device.storage.entries);
  const multiGet = jest.spyOn(phone.device.storage, 'multiGet').mockRejectedValue(new Error('I/O'));

  await relaunchOffline(phone);
  expect(phone.device.storage.entries).toEqual(expectedEntries);
  multiGet.mockRestore();
  await phone.services.loadAccount();

  expect(phone.listRecords('item')).toHaveLength(3);
});

test('a corrupt entry is downloaded again', async () => {
  const phone = await startPhone({ item: buildTasks(120) });
  const { entries } = phone.device.storage;
  entries.set(
    [...entries.keys()].find((key) => key.endsWith('item#1')),
    'corrupt',
  );

  await phone.launch();
  await relaunchOffline(phone);

  expect(phone.listRecords('item')).toHaveLength(120);
  expect([...entries.values()]).not.toContain('corrupt');
});

test('a failed write is reported and made again later', async () => {
  const phone = await startPhone();
  phone.network.setOnline(false);
  const multiSet = jest
    .spyOn(phone.device.storage, 'multiSet')
    .mockRejectedValue(new Error('full'));

  phone.account.writer.saveRecord('item', buildTask('task'));
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.account.database.store.getState().hasWriteFailed).toBe(true);
  multiSet.mockRestore();
  await phone.launch();

  expect(phone.listRecords('item')).toHaveLength(1);
});

test('every page of a long pull is stored', async () => {
  const phone = await startPhone();
  const tasks = buildTasks(13);
  phone.server.handlers.set('GET /sync', () => {
    const records = { item: tasks.splice(0, 1) };
    return { records, erased: [], cursor: `page-${tasks.length}`, hasMore: tasks.length > 0 };
  });
  await phone.account.sync.synchronize();

  // `launch` would first store what the running app still holds in memory.
  phone.services.stop();
  phone.services = undefined;
  await relaunchOffline(phone);

  expect(phone.listRecords('item')).toHaveLength(13);
});
