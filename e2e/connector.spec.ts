import { UnauthorizedError } from '@modelcontextprotocol/client';

import { callTool, CHECK_IN, TestAssistant } from './support/assistant';
import { EMAIL, expect, getVisibleText, openTab, pressButton, test } from './support/fixtures';

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Linking code' }).fill(code);
}

/** Presses `buttonName` on the approval screen, and leaves the phone on Connections. */
async function answerLinkRequest(app, assistant, buttonName) {
  const page = await app.openPhone({ path: '/connect' });
  await enterCode(page, await assistant.startLinking());
  await pressButton(page, buttonName);
  await pressButton(page, 'Done');
  return page;
}

/** Links a client, then opens `path` on the user's phone. */
async function openLinkedPhone(app, server, path) {
  const client = await new TestAssistant(app, server).linkThroughApi();
  return { client, page: await app.openPhone({ path }) };
}

/** Presses `buttonName` on a client's proposal, and leaves the phone on Lists. */
async function decideProposal(app, server, buttonName) {
  const { page, client } = await openLinkedPhone(app, server, '/proposals');
  await callTool(client, 'create_proposal', CHECK_IN.proposal);
  await pressButton(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName, exact: true })).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Lists');
  return page;
}

test('Settings leads to an approval screen that names the client and its scopes', async ({
  app,
  server,
}) => {
  const assistant = new TestAssistant(app, server, 'Desk assistant');
  const page = await app.openPhone({ path: '/settings' });
  await page.getByRole('button', { name: /^Connections/ }).click();

  await pressButton(page, 'Enter code');
  await enterCode(page, await assistant.startLinking());

  for (const text of [
    'Link Desk assistant to Beres?',
    'Access goes to 127.0.0.1',
    'Read your summary',
    'Create proposals',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('acceptance 9: a denied client is not listed', async ({ app, server }) => {
  const assistant = new TestAssistant(app, server);

  const page = await answerLinkRequest(app, assistant, 'Deny');

  expect((await assistant.waitForCallback()).get('error')).toBe('access_denied');
  await expect(getVisibleText(page, 'Nothing linked yet')).toBeVisible();
});

test('acceptance 9: an approved client is listed as active', async ({ app, server }) => {
  const assistant = new TestAssistant(app, server, 'Desk assistant');

  const page = await answerLinkRequest(app, assistant, 'Approve');

  await expect(getVisibleText(page, 'Desk assistant')).toBeVisible();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('acceptance 10: rejecting a proposal leaves the lists unchanged', async ({ app, server }) => {
  const page = await decideProposal(app, server, 'Reject');

  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();
});

test('acceptance 10: approving a proposal adds its task', async ({ app, server }) => {
  const page = await decideProposal(app, server, 'Approve');

  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeVisible();
});

test('a check-in shows on Today with its idea and leads to its proposal', async ({
  app,
  server,
}) => {
  const { page, client } = await openLinkedPhone(app, server, '/today');

  await callTool(client, 'submit_checkin', CHECK_IN);

  await expect(getVisibleText(page, CHECK_IN.summary)).toBeVisible();
  await expect(getVisibleText(page, CHECK_IN.idea)).toBeVisible();
  await pressButton(page, 'Review the proposal');
  await expect(getVisibleText(page, 'Call the dentist')).toBeVisible();
});

test('the Open Beres link leads to code entry after signing in', async ({ app, server }) => {
  await app.openPhone();
  const assistant = new TestAssistant(app, server);
  const code = await assistant.startLinking();
  const link = await assistant.browserPage
    .getByRole('link', { name: 'Open Beres' })
    .getAttribute('href');

  const page = await app.openSignedOutPhone({ path: link.replace('beres://', '/') });
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await pressButton(page, 'Send code');
  const signInCodeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(signInCodeField).toBeVisible();
  await signInCodeField.fill(await server.getSignInCode(EMAIL));
  await enterCode(page, code);
  await pressButton(page, 'Approve');

  expect((await assistant.waitForCallback()).has('code')).toBe(true);
});

test('a client name with markup is shown as text', async ({ app, server }) => {
  const name = '<b>Bold</b> & $t(title) {{name}}';
  const assistant = new TestAssistant(app, server, name);
  const page = await app.openPhone({ path: '/connect' });

  await enterCode(page, await assistant.startLinking());

  await expect(getVisibleText(assistant.browserPage, `Link ${name} to Beres`)).toBeVisible();
  await expect(getVisibleText(page, `Link ${name} to Beres?`)).toBeVisible();
});

test('the authorize page says by itself that its request has expired', async ({ app, server }) => {
  const assistant = new TestAssistant(app, server);
  await assistant.startLinking();

  await app.setTime('2027-01-11T10:15:00+07:00');

  await expect(getVisibleText(assistant.browserPage, 'This link has ended')).toBeVisible();
});

test('Connections shows when a client was last used', async ({ app, server }) => {
  const { page, client } = await openLinkedPhone(app, server, '/connections');

  await callTool(client, 'get_summary');

  await expect(getVisibleText(page, 'Last used: Just now')).toBeVisible();
});

test('revoking a client in the app ends its access', async ({ app, server }) => {
  const { page, client } = await openLinkedPhone(app, server, '/connections');

  await pressButton(page, 'Revoke Claude');
  await pressButton(page.getByRole('alertdialog'), 'Revoke');

  await expect(getVisibleText(page, 'Nothing linked yet')).toBeVisible();
  await expect(callTool(client, 'get_summary')).rejects.toThrow(UnauthorizedError);
});

test('Connections copies the address that the server publishes', async ({ app, server }) => {
  const page = await app.openPhone({
    path: '/connections',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const metadata = await (await server.send('GET', '/.well-known/oauth-protected-resource')).json();

  await pressButton(page, 'Copy address');

  await expect(getVisibleText(page, 'Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(metadata.resource);
});
