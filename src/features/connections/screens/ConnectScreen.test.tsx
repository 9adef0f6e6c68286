import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { NOW, ServerFailure, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const CODE = 'WDJB-MJHT';
const REQUEST = {
  id: '7d1f8a52-3c1e-4b6a-9f0d-2a4c6e8b1d3f',
  clientName: 'Claude',
  redirectHost: 'claude.ai',
  isLoopback: false,
  scopes: ['summary:read'],
  expiresAt: NOW,
};
const APPROVE_ROUTE = `POST /connection-requests/${REQUEST.id}/approve`;

async function openScreen({ request = REQUEST, url = '/connect' } = {}) {
  const phone = await startPhone();
  const sentCodes = [];
  phone.server.handlers.set('POST /connection-requests/lookup', ({ body }) => {
    sentCodes.push(body.code);
    if (body.code !== CODE) throw new ServerFailure('code_invalid');
    return request;
  });
  phone.server.handlers.set(APPROVE_ROUTE, () => undefined);
  await renderApp(phone, url);
  return { phone, sentCodes };
}

async function typeCode(text) {
  await fireEvent.changeText(await screen.findByLabelText('Linking code'), text);
}

test('a code in the link is ignored', async () => {
  await openScreen({ url: `/connect?code=${CODE}` });

  expect(await screen.findByLabelText('Linking code')).toHaveDisplayValue('');
});

test('a wrong code is sent once and can be corrected', async () => {
  const { sentCodes } = await openScreen();

  await typeCode('wdjbmjhx');
  await screen.findByText(/That code is wrong/);
  await typeCode('WDJB-MJHXX');
  await typeCode('WDJB-MJH');
  await typeCode(CODE);

  expect(await screen.findByText('Link Claude to Beres?')).toBeOnTheScreen();
  expect(sentCodes).toEqual(['WDJB-MJHX', CODE]);
});

test('the approval lists only the requested scopes', async () => {
  await openScreen();

  await typeCode(CODE);

  expect(await screen.findByText('Read your summary')).toBeOnTheScreen();
  expect(screen.queryByText('Create proposals')).toBeNull();
});

test.each([true, false])(
  'the warning about an unverified name follows isLoopback = %s',
  async (isLoopback) => {
    await openScreen({ request: { ...REQUEST, isLoopback } });

    await typeCode(CODE);
    await screen.findByText('Link Claude to Beres?');

    expect(screen.queryByText('This app runs on a computer') !== null).toBe(isLoopback);
  },
);

test('an approval that failed offline can be sent again', async () => {
  const { phone } = await openScreen();
  await typeCode(CODE);
  await screen.findByText('Link Claude to Beres?');

  await act(() => phone.network.setOnline(false));
  await pressButton('Approve');
  await screen.findByText('No connection');
  await act(() => phone.network.setOnline(true));
  await pressButton('Approve');

  expect(await screen.findByText('Claude is approved')).toBeOnTheScreen();
});

test('an expired request leads back to an empty code field', async () => {
  const { phone } = await openScreen();
  phone.server.handlers.set(APPROVE_ROUTE, () => {
    throw new ServerFailure('code_expired');
  });
  await typeCode(CODE);

  await pressButton('Approve');
  await screen.findByText('This request has expired');
  await pressButton('Enter a new code');

  expect(await screen.findByLabelText('Linking code')).toHaveDisplayValue('');
});
