import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildTask, NOW, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

test('the summary time is saved to the profile', async () => {
  const phone = await startPhone();
  await renderApp(phone, '/settings');

  await pressButton(/Morning summary/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Hour 08' }));
  await pressButton('Done');

  expect(phone.listRecords('profile')).toMatchObject([{ summaryTime: '08:00' }]);
});

test('signing out with unsynced edits says what would be lost', async () => {
  const phone = await startPhone();
  phone.network.setOnline(false);
  phone.account.writer.saveRecords('item', [buildTask('first'), buildTask('second')]);
  await renderApp(phone, '/settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/2 changes haven’t synced yet/)).toBeOnTheScreen();
  expect(phone.account).toBeDefined();
});

test('an export without a connection says so', async () => {
  const phone = await startPhone();
  phone.network.setOnline(false);
  await renderApp(phone, '/settings');

  await pressButton(/Export data/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('deleting the account needs the exact word', async () => {
  await renderApp(await startPhone(), '/delete-account');

  await fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'delete');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the language choice translates the app and reaches the profile', async () => {
  const phone = await startPhone();
  await renderApp(phone, '/settings');

  await pressButton(/Language/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Bahasa Indonesia' }));

  expect(await screen.findByText('Ringkasan pagi')).toBeOnTheScreen();
  expect(phone.listRecords('profile')).toMatchObject([{ locale: 'id' }]);
});

test('the data can be exported from the deletion screen', async () => {
  const phone = await startPhone();
  phone.server.handlers.set('GET /account/export', () => ({ exportedAt: NOW, records: {} }));
  await renderApp(phone, '/delete-account');

  await pressButton(/Export your data first/);

  await waitFor(() => expect(phone.device.sharedFiles.size).toBe(1));
});
