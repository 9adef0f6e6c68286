import { TestAssistant } from '../support/assistant';
import { expect, getVisibleText, pressButton } from '../support/fixtures';
import { test } from './fixtures';

const CLAUDE_REQUEST = new URLSearchParams({
  response_type: 'code',
  client_id: 'https://claude.ai/oauth/mcp-oauth-client-metadata',
  redirect_uri: 'https://claude.ai/api/mcp/auth_callback',
  code_challenge_method: 'S256',
  code_challenge: 'a'.repeat(43),
});

test('connections', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/connections' });
  await expect(getVisibleText(page, t('connections:clients.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'connections-empty');

  const browserPage = await app.openSignedOutPhone({ path: `/oauth/authorize?${CLAUDE_REQUEST}` });
  const code = await browserPage.locator('#user-code').textContent();
  await captureScreen(browserPage, 'connections-authorize-page');
  // An open page would follow the redirect to claude.ai.
  await browserPage.close();

  await pressButton(page, t('connections:enterCode'));
  await captureScreen(page, 'connections-code');
  await page.getByRole('textbox').fill('WDJBMJHA');
  await expect(getVisibleText(page, t('connections:code.invalid'))).toBeVisible();
  await captureScreen(page, 'connections-code-refused');

  await page.getByRole('textbox').fill(code);
  await expect(getVisibleText(page, t('connections:approval.warning'))).toBeVisible();
  await captureScreen(page, 'connections-approval');
  await pressButton(page, t('connections:approval.approve'));
  await expect(getVisibleText(page, t('actions.done'))).toBeVisible();
  await captureScreen(page, 'connections-approved');

  await pressButton(page, t('actions.done'));
  await expect(getVisibleText(page, t('connections:clients.active'))).toBeVisible();
  await captureScreen(page, 'connections');
  await captureScreen(page, 'connections-check-in', () =>
    getVisibleText(page, t('connections:checkIn.copy')).scrollIntoViewIfNeeded(),
  );
});

test('approval of a loopback client', async ({ app, server, t, captureScreen }) => {
  const assistant = new TestAssistant(
    app,
    server,
    'Desktop assistant with a very long name (work laptop)',
  );
  const page = await app.openPhone({ path: '/connect' });
  await page.getByRole('textbox').fill(await assistant.startLinking());
  await expect(getVisibleText(page, t('connections:approval.warning'))).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, t('connections:approval.approve'));
  await captureScreen(page, 'connections-approval-offline');

  await page.context().setOffline(false);
  await app.setTime('2027-01-11T10:15:00+07:00');
  await pressButton(page, t('connections:approval.approve'));
  await expect(getVisibleText(page, t('connections:outcomes.expired.title'))).toBeVisible();
  await captureScreen(page, 'connections-expired');
});
