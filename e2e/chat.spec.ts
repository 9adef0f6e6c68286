import { sendMessage } from './support/chat';
import { EMAIL, expect, getVisibleText, NOW, openTab, pressButton, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/onboarding';
import { buildItem } from './support/records';

const SPEC_MESSAGE = 'beli susu, telur and call dentist tomorrow 10am';
const DAY_MS = 86_400_000;

function getPendingCards(page) {
  return page.getByTestId('pending-card');
}

/** The inactive Chat tab stays in the page, and its saved card has the same name. */
function getRecordRow(page, name) {
  return page.getByRole('button', { name }).and(page.locator(':not([data-testid="saved-card"])'));
}

async function openDemoPhone(app, server) {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone();
  // The demo conversation ends with pending cards.
  await pressButton(page, 'Save all');
  return page;
}

async function expectSpecItemsInLists(page) {
  await openTab(page, 'Lists');
  await openTab(page, 'Groceries, 2');
  await expect(page.getByRole('checkbox', { name: 'Susu' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Telur' })).toBeVisible();
  await openTab(page, 'Appointments, 1');
  await expect(getRecordRow(page, /call dentist/i)).toContainText('10:00');
}

test('acceptance 1: a new user saves one message as three items and finds them on two devices', async ({
  app,
  server,
}) => {
  const first = await app.openSignedOutPhone();
  await signIn(first, server);
  await completeOnboarding(first);

  await sendMessage(first, SPEC_MESSAGE);
  await expect(getPendingCards(first)).toHaveText([
    /^susu\s*Grocery$/i,
    /^telur\s*Grocery$/i,
    /^call dentist\s*Appointment · Tomorrow, 10:00$/i,
  ]);
  await pressButton(first, 'Save all');

  await expectSpecItemsInLists(first);
  await expectSpecItemsInLists(await app.openPhone());
});

test('P3: a message typed offline counts "besok" from the day on which it was typed', async ({
  app,
}) => {
  await app.setTime('2027-01-11T06:30:00+07:00');
  const page = await app.openPhone();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.context().setOffline(true);

  await sendMessage(page, 'besok jam 9 rapat');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await app.setTime('2027-01-12T08:00:00+07:00');
  await page.context().setOffline(false);

  await expect(getPendingCards(page)).toHaveText([/^rapat\s*Appointment · Today, 09:00$/i]);
});

test('the cards of an offline message mark the Chat tab when they arrive', async ({ app }) => {
  const page = await app.openPhone();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'besok jam 9 rapat');
  await openTab(page, 'Today');

  await page.context().setOffline(false);

  await expect(page.getByRole('tab', { name: 'Chat, unsaved cards' })).toBeVisible();
});

test('a reply is in the language of the phone that sent the message', async ({ app, server }) => {
  const page = await app.openPhone({ locale: 'id-ID' });
  const labels = { field: 'Pesan', send: 'Kirim' };
  const replies = page.getByLabel(/^Beres, /);
  await sendMessage(page, 'terima kasih', labels);
  await expect(replies).toHaveCount(1);
  const session = await server.startSession(EMAIL);
  await server.pushRecords(session, { profile: [{ id: session.userId, locale: 'en' }] }, [
    'locale',
  ]);
  await server.pushRecords(session, { item: [buildItem('task', 'Pay rent')] });
  await openTab(page, 'Daftar');
  await expect(getRecordRow(page, /^Pay rent/)).toBeVisible();
  await openTab(page, 'Chat');

  await sendMessage(page, 'terima kasih', labels);

  await expect(replies).toHaveText([/^Siap!/, /^Siap!/]);
});

test('S8: two devices that tap Save all on one message save each record once', async ({ app }) => {
  const phones = [await app.openPhone(), await app.openPhone()];
  await sendMessage(phones[0], SPEC_MESSAGE);

  for (const page of phones) {
    await expect(getPendingCards(page)).toHaveCount(3);
    await page.context().setOffline(true);
    await pressButton(page, 'Save all');
  }
  for (const page of phones) {
    const pushed = page.waitForResponse((response) => response.request().method() === 'POST');
    await page.context().setOffline(false);
    expect(await (await pushed).json()).toMatchObject({ rejections: [] });
  }

  await expectSpecItemsInLists(await app.openPhone());
});

test('an expense card is edited in the transaction form and saved to Money', async ({ app }) => {
  const page = await app.openPhone();
  await sendMessage(page, 'makan siang 45rb');

  await page.getByRole('button', { name: /^makan siang.*Rp45\.000/i }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('47500');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save all');

  await openTab(page, 'Money');
  await openTab(page, 'Transactions');
  await expect(getRecordRow(page, /^makan siang/i)).toContainText('Rp47.500');
});

test('a question is answered from a fact that an earlier message saved', async ({ app }) => {
  const page = await app.openPhone();
  await sendMessage(page, 'ingat plat mobil B 1234 XYZ');
  await pressButton(page, 'Save all');

  await sendMessage(page, 'plat mobil berapa?');

  await expect(page.getByLabel(/^Beres, .*B 1234 XYZ/s)).toBeInViewport();
});

test('a card that completes a repeating task schedules its next occurrence', async ({
  app,
  server,
}) => {
  const page = await openDemoPhone(app, server);

  await sendMessage(page, 'minum vitamin udah selesai');
  await expect(page.getByLabel('Status: from To do to Done')).toBeVisible();
  await pressButton(page, 'Save all');

  await openTab(page, 'Lists');
  await expect(getRecordRow(page, /^Minum vitamin/)).toContainText('Tomorrow, 20:00');
});

/** Opens a history of 100 daily messages. `texts` are newest first. */
async function openLongHistory(app) {
  const messages = Array.from({ length: 100 }, (_, dayCount) => {
    const createdAt = new Date(Date.parse(NOW) - dayCount * DAY_MS).toISOString();
    return {
      id: crypto.randomUUID(),
      role: 'user',
      text: `kirim laporan nomor ${dayCount} ya`,
      status: 'queued',
      typedAt: createdAt,
      timeZone: 'Asia/Jakarta',
      replyToId: null,
      fallbackReason: null,
      createdAt,
      deletedAt: null,
    };
  });
  const page = await app.openPhone({ records: { message: messages } });
  await expect(page.getByLabel(messages[0].text).first()).toBeInViewport();
  // After a restart only the newest months are loaded.
  await page.reload();
  await expect(page.getByLabel(messages[0].text).first()).toBeInViewport();
  return { page, texts: messages.map(({ text }) => text) };
}

async function scrollUpToMessage(page, text) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(page.getByLabel(text).first()).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test('scrolling up a long history loads its earlier months', async ({ app }) => {
  const { page, texts } = await openLongHistory(app);

  await scrollUpToMessage(page, texts.at(-1));

  await expect(page.getByRole('heading', { name: 'Sun, 4 Oct 2026' })).toBeVisible();
});

test('sending a message scrolls a long history to its end', async ({ app }) => {
  const { page, texts } = await openLongHistory(app);
  await scrollUpToMessage(page, texts.at(-1));

  await sendMessage(page, 'beli susu');

  await expect(page.getByRole('button', { name: 'Drop susu' })).toBeInViewport();
});

test('the list follows cards that arrive while it scrolls to their message', async ({ app }) => {
  const page = await app.openPhone();

  for (const lastGrocery of ['kopi', 'teh', 'roti', 'keju']) {
    await sendMessage(page, `beli susu, telur, beras, gula, garam, ${lastGrocery}`);

    await expect(page.getByRole('button', { name: `Drop ${lastGrocery}` })).toBeInViewport();
  }
});
