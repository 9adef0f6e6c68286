import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

function buildClient(fields) {
  return buildRecord({
    redirectHost: 'claude.ai',
    scopes: ['summary:read'],
    status: 'active',
    lastUsedAt: null,
    ...fields,
  });
}

async function openScreen(...clients) {
  const phone = await startPhone({ connectedClient: clients.map(buildClient) });
  await renderApp(phone, '/connections');
  return phone;
}

test('only active clients are listed, with their last use', async () => {
  await openScreen(
    { name: 'Work', lastUsedAt: '2027-01-11T02:55:00Z' },
    { name: 'Old laptop', status: 'revoked' },
  );

  expect(await screen.findByText('Last used: 5 minutes ago')).toBeOnTheScreen();
  expect(screen.queryByText('Old laptop')).toBeNull();
});

test('a revocation that fails offline says so and keeps the client listed', async () => {
  const phone = await openScreen({ name: 'Work' });
  await act(() => phone.network.setOnline(false));

  await pressButton('Revoke Work');
  await pressButton(/^Revoke$/);

  expect(await screen.findByText('Not revoked. No connection')).toBeOnTheScreen();
  expect(screen.getByText('Work')).toBeOnTheScreen();
});
