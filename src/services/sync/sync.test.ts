import { buildRecord, buildTask, NOW, ServerFailure, startPhone, TestPhone } from '@/testing/phone';

async function startTwoPhones(records) {
  const phone = await startPhone(records);
  return [phone, await new TestPhone(phone.server).signIn()];
}

async function reconnect(...phones) {
  for (const phone of phones) phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

function rejectNextMutation({ handlers }, code) {
  handlers.set('POST /sync', ({ body }) => {
    handlers.clear();
    const error = { code, message: '' };
    return { records: {}, rejections: [{ mutationId: body.mutations[0].id, error }] };
  });
}

function listServerTitles(phone) {
  return phone.server.listRecords(phone.userId, 'item').map(({ title }) => title);
}

test('an offline edit shows at once and reaches another device after reconnecting', async () => {
  const [phone, tablet] = await startTwoPhones();
  const task = buildTask('bayar kos');
  phone.network.setOnline(false);

  phone.account.writer.saveRecord('item', task);
  expect(phone.listRecords('item')).toEqual([task]);
  await reconnect(phone);

  expect(tablet.listRecords('item')).toEqual([task]);
});

test('S2: an offline rename and an offline tick both survive', async () => {
  const task = buildTask('original');
  const [phone, tablet] = await startTwoPhones({ item: [task] });
  phone.network.setOnline(false);
  tablet.network.setOnline(false);

  phone.account.writer.saveRecord('item', { ...task, title: 'renamed' });
  tablet.account.writer.saveRecord('item', { ...task, status: 'done', completedAt: NOW });
  await reconnect(phone, tablet);

  expect(phone.listRecords('item')).toMatchObject([{ title: 'renamed', status: 'done' }]);
  expect(tablet.listRecords('item')).toEqual(phone.listRecords('item'));
});

test('a form does not overwrite a field that changed while it was open', async () => {
  const task = buildTask('original');
  const phone = await startPhone({ item: [task] });
  await phone.receiveRecords({ item: [{ ...task, notes: 'from the tablet' }] });

  phone.account.writer.saveRecord('item', { ...task, title: 'renamed' }, task);

  expect(phone.listRecords('item')).toMatchObject([{ title: 'renamed', notes: 'from the tablet' }]);
});

test('the same instant in another spelling is not an edit', async () => {
  const task = { ...buildTask('call'), dueAt: '2027-01-12T10:00:00+07:00' };
  const { account } = await startPhone({ item: [task] });

  account.writer.saveRecord('item', { ...task, dueAt: '2027-01-12T03:00:00.000Z' });

  expect(account.database.store.getState().pendingMutations).toEqual([]);
});

test('a failed sync is retried with growing delays', async () => {
  const phone = await startPhone();
  const attemptTimes = [];
  phone.server.handlers.set('GET /sync', () => {
    attemptTimes.push(Date.now());
    throw new ServerFailure('internal');
  });

  await phone.account.sync.synchronize();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimes[1] - attemptTimes[0]).toBeLessThanOrEqual(1000);
  expect(attemptTimes[4] - attemptTimes[3]).toBeGreaterThanOrEqual(4000);
});

test('a rejected edit is undone, kept for the user and does not block later edits', async () => {
  const task = buildTask('original');
  const phone = await startPhone({ item: [task] });
  rejectNextMutation(phone.server, 'invalid_record');
  phone.account.writer.saveRecord('item', { ...task, title: 'rejected' });
  await phone.account.sync.synchronize();

  phone.account.writer.saveRecord('item', buildTask('later'));
  await phone.launch();

  expect(phone.listRecords('item')).toMatchObject([{ title: 'original' }, { title: 'later' }]);
  expect(phone.account.database.store.getState()).toMatchObject({
    pendingMutations: [],
    rejectedMutations: [{ record: { title: 'rejected' } }],
  });
});

test('a cursor that expires while a page is being applied is replaced by the full sync', async () => {
  const phone = await startPhone();
  const { database, sync } = phone.account;
  const serverCursor = database.cursor;
  phone.server.handlers.set('GET /sync', () => {
    phone.server.handlers.clear();
    // Removing a transaction reads the partition index from storage.
    const erased = [{ entity: 'transaction', id: buildRecord({}).id }];
    return { records: {}, erased, cursor: '999', hasMore: true };
  });
  jest
    .spyOn(phone.device.storage, 'multiGet')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100, [])));

  void sync.synchronize();
  await jest.advanceTimersByTimeAsync(100);

  expect(database.cursor).toBe(serverCursor);
});

test('records that a restored server lost are uploaded again', async () => {
  const phone = await startPhone({ item: [buildTask('in the backup')] });
  const page = { records: { item: [buildTask('lost')] }, erased: [], cursor: '999' };
  await phone.account.database.applyPage(page, phone.account.database.cursor);

  await phone.account.sync.synchronize();

  expect(listServerTitles(phone)).toEqual(['in the backup', 'lost']);
});

test('an edit rejected for naming a lost record is sent again after that record', async () => {
  const phone = await startPhone();
  const { database, writer, sync } = phone.account;
  await database.applyPage({ records: {}, erased: [], cursor: '999' }, database.cursor);
  rejectNextMutation(phone.server, 'unknown_reference');

  writer.saveRecord('item', buildTask('queued during the outage'));
  await sync.synchronize();

  expect(listServerTitles(phone)).toEqual(['queued during the outage']);
});

test('server-owned records that a restored server lost leave the cache', async () => {
  const phone = await startPhone();
  const records = { bankAccount: [buildRecord({ name: 'BCA' })] };
  const { database, sync } = phone.account;
  await database.applyPage({ records, erased: [], cursor: '999' }, database.cursor);

  await sync.synchronize();

  expect(phone.listRecords('bankAccount')).toEqual([]);
});
