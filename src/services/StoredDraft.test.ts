import { EMAIL, ServerFailure, startPhone } from '@/testing/phone';

const TEXT = 'beli kado untuk Rina';

async function startPhoneWithDraft() {
  const phone = await startPhone();
  await setDraft(phone, TEXT);
  return phone;
}

async function setDraft(phone, ...texts) {
  for (const text of texts) phone.account.chatDraft.setText(text);
  await jest.advanceTimersByTimeAsync(0);
}

function listDraftEntries({ device }) {
  return [...device.storage.entries].filter(([key]) => key.includes('/drafts/'));
}

async function expireSession(phone) {
  phone.server.handlers.set('GET /sync', () => {
    throw new ServerFailure('unauthorized');
  });
  await phone.account.sync.synchronize();
  await jest.advanceTimersByTimeAsync(0);
  phone.server.handlers.clear();
  expect(phone.account).toBeUndefined();
}

test('the last of several quick changes is restored after a restart', async () => {
  const phone = await startPhone();
  await setDraft(phone, 'b', 'be', 'beli');

  await phone.launch();

  expect(phone.account.chatDraft.getText()).toBe('beli');
});

test('the draft is stored encrypted', async () => {
  const phone = await startPhoneWithDraft();

  expect(listDraftEntries(phone)).toEqual([
    [expect.any(String), expect.not.stringContaining(TEXT)],
  ]);
});

test('clearing the draft removes its entry', async () => {
  const phone = await startPhoneWithDraft();

  await setDraft(phone, '');

  expect(listDraftEntries(phone)).toEqual([]);
});

test('the change after a failed write is stored', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.device.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await setDraft(phone, 'beli');

  await setDraft(phone, TEXT);

  expect((await phone.launch()).account.chatDraft.getText()).toBe(TEXT);
});

test('a very long draft is stored within the size that Android can read back', async () => {
  const phone = await startPhone();
  const multiSet = jest.spyOn(phone.device.storage, 'multiSet');

  await setDraft(phone, '字'.repeat(1_000_000));

  const [[, ciphertext]] = multiSet.mock.lastCall[0];
  expect(ciphertext.length).toBeLessThan(2 * 1024 * 1024);
});

test('signing out erases the draft', async () => {
  const phone = await startPhoneWithDraft();

  await phone.services.session.signOut(phone.account);

  expect(listDraftEntries(phone)).toEqual([]);
});

test.each([
  ['the same user', EMAIL, TEXT],
  ['another user', 'budi@example.com', ''],
])('after a 401, %s signs in as %s and has the draft "%s"', async (_, email, expected) => {
  const phone = await startPhoneWithDraft();
  await expireSession(phone);

  await phone.signIn(email);

  expect(phone.account.chatDraft.getText()).toBe(expected);
});
