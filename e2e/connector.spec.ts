import { UnauthorizedError } from '@modelcontextprotocol/client';

import { TestAssistant } from './support/assistant';
import { EMAIL, expect, getVisibleText, openTab, pressButton, test } from './support/fixtures';

const PROTOCOL_OPTIONS = {
  '2025-11-25': {},
  '2026-07-28': { versionNegotiation: { mode: 'auto' } },
};

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Linking code' }).fill(code);
}

/** Links `assistant` in the app's screens, and leaves the phone on Connections. */
async function linkAssistant(app, assistant, options = {}) {
  const page = await app.openPhone({ path: '/connect' });
  await enterCode(page, await assistant.startLinking(options));
  await pressButton(page, 'Approve');
  await pressButton(page, 'Done');
  return { page, client: await assistant.finishLinking(options) };
}

async function callTool(client, name, toolArguments = {}) {
  const result = await client.callTool({ name, arguments: toolArguments });
  expect(result.isError, result.content[0].text).toBeFalsy();
  return result.structuredContent;
}

function buildProposal(title) {
  return { summary: 'Add one task.', changes: [{ action: 'add_task', title }] };
}

const CHECK_IN = {
  summary: 'A quiet Monday.',
  idea: 'Use the free morning to book the dentist.',
  proposal: buildProposal('Call the dentist'),
};

test('acceptance 9: a denied client is not listed, and an approved one is listed as active', async ({
  app,
  server,
}) => {
  const assistant = new TestAssistant(app, server, 'Desk assistant');
  const page = await app.openPhone();
  await pressButton(page, 'Settings');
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
  await pressButton(page, 'Deny');
  await pressButton(page, 'Done');
  expect((await assistant.waitForCallback()).get('error')).toBe('access_denied');
  await expect(getVisibleText(page, 'Nothing linked yet')).toBeVisible();

  await pressButton(page, 'Enter code');
  await enterCode(page, await assistant.startLinking());
  await pressButton(page, 'Approve');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Desk assistant')).toBeVisible();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('acceptance 10: a proposal from the connector adds its task only when approved', async ({
  app,
  server,
}) => {
  const { page, client } = await linkAssistant(app, new TestAssistant(app, server));
  await page.goto('/proposals');

  await callTool(client, 'create_proposal', buildProposal('Wash the car'));
  await pressButton(page, 'Reject');
  await expect(page.getByRole('button', { name: 'Reject', exact: true })).toBeHidden();
  await callTool(client, 'create_proposal', buildProposal('Call the dentist'));
  await pressButton(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeHidden();

  await pressButton(page, 'Back');
  await openTab(page, 'Lists');
  await expect(getVisibleText(page, 'Call the dentist')).toBeVisible();
  await expect(getVisibleText(page, 'Wash the car')).toBeHidden();
});

test('a check-in shows on Today with its idea and leads to its proposal', async ({
  app,
  server,
}) => {
  const { page, client } = await linkAssistant(app, new TestAssistant(app, server));
  await page.goto('/today');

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

for (const [revision, options] of Object.entries(PROTOCOL_OPTIONS)) {
  test(`the official client links, calls tools, refreshes and is revoked on ${revision}`, async ({
    app,
    server,
  }) => {
    const assistant = new TestAssistant(app, server);
    const { page, client } = await linkAssistant(app, assistant, options);
    expect(client.getNegotiatedProtocolVersion()).toBe(revision);

    expect((await client.listTools()).tools).toHaveLength(3);
    await callTool(client, 'create_proposal', CHECK_IN.proposal);
    await callTool(client, 'submit_checkin', CHECK_IN);
    await expect(getVisibleText(page, 'Last used: Just now')).toBeVisible();

    const firstRefreshToken = assistant.stored.tokens.refresh_token;
    await app.setTime('2027-01-11T12:00:00+07:00');
    expect(await callTool(client, 'get_summary')).toMatchObject({
      date: '2027-01-11',
      hasCheckInToday: true,
    });
    expect(assistant.stored.tokens.refresh_token).not.toBe(firstRefreshToken);

    await pressButton(page, 'Revoke Claude');
    await pressButton(page.getByRole('alertdialog'), 'Revoke');
    await expect(getVisibleText(page, 'Nothing linked yet')).toBeVisible();
    await expect(callTool(client, 'get_summary')).rejects.toThrow(UnauthorizedError);
  });
}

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
