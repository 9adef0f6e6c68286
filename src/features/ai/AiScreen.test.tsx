import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { ServerFailure, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const SAVED_KEY = { provider: 'claude', last4: 'wxyz' };

function getProfile(phone) {
  return phone.listRecords('profile')[0];
}

async function openAiScreen(profileFields = {}) {
  const phone = await startPhone();
  await phone.receiveRecords({ profile: [{ ...getProfile(phone), ...profileFields }] });
  await renderApp(phone, '/ai');
  return phone;
}

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function submitClaudeKey(key) {
  await selectOption(/^Your own key/);
  await selectOption('Claude');
  await fireEvent.changeText(screen.getByLabelText('API key'), key);
  await pressButton('Test and save');
}

test('the key test receives the chosen provider and the trimmed key', async () => {
  const phone = await openAiScreen();
  const bodies = [];
  phone.server.handlers.set('POST /ai/key/test', ({ body }) => void bodies.push(body));

  await submitClaudeKey(' sk-ant-wxyz\n');

  expect(await screen.findByText('Key saved')).toBeOnTheScreen();
  expect(bodies).toEqual([{ provider: 'claude', key: 'sk-ant-wxyz' }]);
});

test.each([
  ['key_rejected', 'Key rejected'],
  ['no_credit', 'No credit on this key'],
  ['provider_unavailable', 'Claude isn’t answering'],
  ['rate_limited', 'Too many tries'],
])('%s shows "%s" and leaves aiMode unchanged', async (code, expected) => {
  const phone = await openAiScreen({ aiMode: 'connector' });
  phone.server.handlers.set('POST /ai/key/test', () => {
    throw new ServerFailure(code);
  });

  await submitClaudeKey('sk-ant-wxyz');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(getProfile(phone).aiMode).toBe('connector');
});

test('a key test that fails offline keeps the typed key', async () => {
  const phone = await openAiScreen();
  await act(() => phone.network.setOnline(false));

  await submitClaudeKey('sk-ant-wxyz');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue('sk-ant-wxyz');
});

test('a saved key is selected without entering it again', async () => {
  const phone = await openAiScreen({ aiKey: SAVED_KEY });

  await selectOption(/^Your own key.*Anthropic receives/);

  expect(getProfile(phone).aiMode).toBe('ownKey');
});

test('a removal that fails offline says so and keeps the key', async () => {
  const phone = await openAiScreen({ aiMode: 'ownKey', aiKey: SAVED_KEY });
  await act(() => phone.network.setOnline(false));

  await pressButton('Remove');
  await pressButton('Remove key');

  expect(await screen.findByText('Couldn’t remove the key')).toBeOnTheScreen();
  expect(screen.getByText('•••• wxyz')).toBeOnTheScreen();
});

test('linking an assistant selects the connector mode and opens Connections', async () => {
  const phone = await openAiScreen();

  await selectOption(/^Link an assistant/);

  expect(await screen.findByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
  expect(getProfile(phone).aiMode).toBe('connector');
});
