import { buildTask, EMAIL, ServerFailure, startPhone, TestPhone } from '@/testing/phone';

import { parseReleaseApiUrl } from '../device/apiUrl';

const TITLES = ['first', 'second', 'third'];

async function queueEditsThenFail(code) {
  const phone = await startPhone();
  phone.server.handlers.set('POST /sync', () => {
    throw new ServerFailure(code);
  });
  for (const title of TITLES) phone.account.writer.saveRecord('item', buildTask(title));
  await jest.advanceTimersByTimeAsync(0);
  phone.server.handlers.clear();
  return phone;
}

function listUserKeys({ device, userId }) {
  return [...device.storage.entries.keys()].filter((key) => key.includes(userId));
}

function getServerTimeZone({ server, userId }) {
  return server.listRecords(userId, 'profile')[0].timeZone;
}

test('S6: edits queued at a 401 upload once after that user signs in again', async () => {
  const phone = await queueEditsThenFail('unauthorized');
  expect(phone.account).toBeUndefined();

  await phone.signIn(EMAIL);

  expect(phone.server.listRecords(phone.userId, 'item').map(({ title }) => title)).toEqual(TITLES);
});

test('S6: edits queued at a 401 never reach another account', async () => {
  const phone = await queueEditsThenFail('unauthorized');

  await phone.signIn('budi@example.com');

  expect(phone.server.listRecords(phone.userId, 'item')).toEqual([]);
  expect(phone.listRecords('item')).toEqual([]);
});

test('account_deleted erases the cache and the queue', async () => {
  expect(listUserKeys(await queueEditsThenFail('account_deleted'))).toEqual([]);
});

test('signing out offline erases the session and the data', async () => {
  const phone = await startPhone({ item: [buildTask('task')] });
  phone.network.setOnline(false);

  await phone.services.session.signOut(phone.account);

  expect((await phone.launch()).account).toBeUndefined();
  expect(listUserKeys(phone)).toEqual([]);
});

test('only the device whose time zone changed writes it', async () => {
  const phone = await startPhone();
  const tabletAtHome = await new TestPhone(phone.server).signIn();

  phone.device.timeZone = 'Asia/Makassar';
  phone.device.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  await tabletAtHome.launch();

  expect(getServerTimeZone(phone)).toBe('Asia/Makassar');
});

test.each(['http://api.example.com', undefined])('a release refuses the API address %s', (url) => {
  expect(() => parseReleaseApiUrl(url)).toThrow('API_URL must be an https address');
});
