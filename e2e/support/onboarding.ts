import { EMAIL, expect, pressButton } from './fixtures';

/** Signs in by the real screens, on a page from `app.openSignedOutPhone`. */
export async function signIn(page, server, email = EMAIL) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await server.getSignInCode(email));
}

/** Accepts the default of each onboarding step, and waits for the tabs. */
export async function completeOnboarding(page) {
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'When does your day start?' })).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Turn on reminders');
  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();
}
