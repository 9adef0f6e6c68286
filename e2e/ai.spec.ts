import { sendMessage } from './support/chat';
import { expect, getVisibleText, pressButton, test as base } from './support/fixtures';
import { geminiFixtures, VALID_KEY } from './support/gemini';
import { signIn } from './support/onboarding';

const test = base.extend(geminiFixtures);

async function submitKey(page, key) {
  await page.getByLabel('API key').fill(key);
  await pressButton(page, 'Test and save');
}

async function enterOwnKey(page, key) {
  await page.getByRole('radio', { name: /^Your own key/ }).click();
  await submitKey(page, key);
}

async function openPhoneWithKey(app) {
  const page = await app.openPhone({ path: '/ai' });
  await enterOwnKey(page, VALID_KEY);
  await expect(getVisibleText(page, 'Key saved')).toBeVisible();
  return page;
}

test('acceptance 8: an invalid Gemini key fails with "Key rejected" and leaves aiMode unchanged', async ({
  app,
  gemini,
}) => {
  const page = await app.openPhone({ path: '/ai' });

  await enterOwnKey(page, 'AIzaInvalid');

  await expect(getVisibleText(page, 'Key rejected')).toBeVisible();
  expect(gemini.requestBodies).toHaveLength(1);
  const secondPage = await app.openPhone({ path: '/ai' });
  await expect(secondPage.getByRole('radio', { name: /^Built-in/ })).toBeChecked();
});

test('a valid key entered during onboarding is selected and shown by its last 4 characters', async ({
  app,
  server,
}) => {
  const page = await app.openSignedOutPhone();
  await signIn(page, server);

  await enterOwnKey(page, VALID_KEY);

  await expect(getVisibleText(page, '•••• 7Qx2')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Your own key/ })).toBeChecked();
});

test('a rejected replacement keeps the saved key', async ({ app }) => {
  const page = await openPhoneWithKey(app);

  await pressButton(page, 'Replace');
  await expect(page.getByLabel('API key')).toBeEmpty();
  await submitKey(page, 'AIzaInvalid');

  await expect(getVisibleText(page, 'Key rejected')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, '•••• 7Qx2')).toBeVisible();
});

test('removing the key returns to the built-in model', async ({ app }) => {
  const page = await openPhoneWithKey(app);

  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove key');

  await expect(page.getByRole('radio', { name: /^Built-in/ })).toBeChecked();
  await expect(getVisibleText(page, '•••• 7Qx2')).toBeHidden();
});

test('with a key saved, the built-in model sends no message to the provider', async ({
  app,
  gemini,
}) => {
  const page = await openPhoneWithKey(app);
  await page.getByRole('radio', { name: /^Built-in/ }).click();
  await pressButton(page, 'Back');

  await sendMessage(page, 'beli kemiri');

  await expect(getVisibleText(page, /^kemiri$/i)).toBeVisible();
  expect(gemini.requestBodies.join()).not.toContain('kemiri');
});
