import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { BackHandler } from 'react-native';

import { pressButton } from '@/components/testing/interactions';
import { EMAIL, TestPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

async function typeEmail(email = EMAIL) {
  const phone = await new TestPhone().launch();
  await renderApp(phone);
  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  return phone;
}

async function typeCode(code) {
  await fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('a pasted code with spaces signs in without a further tap', async () => {
  const phone = await typeEmail();
  await pressButton('Send code');

  await typeCode(phone.server.codes.get(EMAIL).replace(/(...)/g, '$1 '));

  expect(phone.account).toBeDefined();
});

test('a malformed email is refused before any request', async () => {
  const phone = await typeEmail('sari@');

  await pressButton('Send code');

  expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(phone.server.codes.size).toBe(0);
});

test('an unreachable server shows "No connection"', async () => {
  (await typeEmail()).network.setOnline(false);

  await pressButton('Send code');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a timeout offers a retry', async () => {
  const { server } = await typeEmail();
  server.handlers.set('POST /auth/code', () => {
    server.handlers.clear();
    throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
  });
  await pressButton('Send code');

  await pressButton('Try again');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('a wrong code is shown as refused and stays editable', async () => {
  await typeEmail();
  await pressButton('Send code');

  await typeCode('000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toBeEnabled();
});

test('a new code can be requested after 30 seconds', async () => {
  const { server } = await typeEmail();
  await pressButton('Send code');
  expect(await screen.findByRole('button', { name: /new code in 30 s/ })).toBeDisabled();
  server.codes.clear();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Send a new code');

  expect(server.codes.has(EMAIL)).toBe(true);
});

test('the hardware back button returns from the code to the typed email', async () => {
  await typeEmail();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Send code');
  await screen.findByText('Check your email');

  await act(() => addListener.mock.lastCall[1]());

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
