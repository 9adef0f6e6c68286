import { pressButton } from './fixtures';

/** `labels` are the names of the composer and its button in the phone's language. */
export async function sendMessage(page, text, labels = { field: 'Message', send: 'Send' }) {
  await page.getByRole('textbox', { name: labels.field, exact: true }).fill(text);
  await pressButton(page, labels.send);
}
