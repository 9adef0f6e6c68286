import { sendMessage } from '../support/chat';
import { EMAIL, expect, NOW, openTab, pressButton } from '../support/fixtures';
import { breakStorageReads } from '../support/storage';
import { test as base } from './fixtures';

const CARD_MESSAGES = {
  items: 'beli susu, makan malam sama istri besok jam 7 malam, minum obat tiap hari jam 8 pagi',
  money: 'makan siang 45rb, tagihan gym 350rb tiap tanggal 5, Budi pinjam 200rb buat bensin',
  plans: 'target nabung rumah 1,25 miliar sebelum Desember 2030. Goal: lulus S2 tahun depan',
  assistant: 'ingat Rina suka mawar putih. every Friday list unpaid bills in chat',
  payments: 'udah bayar listrik, Budi bayar 100rb',
  updates: 'pindahin dokter gigi ke Jumat, laporan udah selesai',
  warnings: 'bayar pajak 31 Februari, ganti sprei tiap 2 minggu, rapat hari ini jam 8 pagi',
  answer: 'tagihan yang belum dibayar?',
};

const SCROLL_ATTEMPT_COUNT = 3;

/** Repeats, because the rows that a scroll mounts change the list's height. */
async function scrollToLatestMessage(page) {
  for (const list of await page.getByTestId('message-list').all()) {
    for (let attempt = 0; attempt < SCROLL_ATTEMPT_COUNT; attempt++) {
      await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
      await page.waitForTimeout(100);
    }
  }
}

const test = base.extend({
  captureScreen: ({ captureScreen }, runTest) =>
    runTest((page, name) => captureScreen(page, name, () => scrollToLatestMessage(page))),
});

async function sendAndWait(page, t, text) {
  await sendMessage(page, text, { field: t('chat:composer.label'), send: t('chat:composer.send') });
  await expect(page.getByRole('progressbar')).toBeHidden();
}

function buildMessage(minute, text, fields) {
  const createdAt = new Date(Date.parse(NOW) + (minute - 10) * 60_000).toISOString();
  const times = { createdAt, typedAt: createdAt, deletedAt: null, timeZone: 'Asia/Jakarta' };
  const defaults = { role: 'user', status: 'parsed', replyToId: null, fallbackReason: null };
  return { id: crypto.randomUUID(), text, ...times, ...defaults, ...fields };
}

test('chat: first message', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone();
  await expect(page.getByText(t('chat:empty.title'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await pressButton(page, t('chat:empty.examples.grocery'));
  await expect(page.getByTestId('pending-card')).toHaveCount(3);
  await captureScreen(page, 'chat-first');

  await page.getByTestId('pending-card').last().getByRole('button').first().click();
  await captureScreen(page, 'chat-card-form');
  await pressButton(page, t('actions.close'));

  await page.getByTestId('pending-card').nth(1).getByRole('button').last().click();
  await captureScreen(page, 'chat-dropped');

  await pressButton(page, t('chat:cards.saveAll'));
  for (const kind of ['task', 'transaction']) {
    await sendAndWait(page, t, t(`chat:empty.examples.${kind}`));
    await pressButton(page, t('chat:cards.saveAll'));
  }
  await captureScreen(page, 'chat-saved');

  await page.getByText(t('chat:empty.examples.transaction')).click({ delay: 800 });
  await captureScreen(page, 'chat-options');

  await pressButton(page.getByRole('dialog'), t('actions.close'));
  await sendAndWait(page, t, 'nabung 500rb buat liburan');
  await page.getByTestId('pending-card').first().getByRole('button').last().click();
  await captureScreen(page, 'chat-conflict');

  await sendAndWait(
    page,
    t,
    `baca https://example.com/${'laporan'.repeat(12)} ${'dengan teliti '.repeat(14)}`,
  );
  await captureScreen(page, 'chat-long-text');

  await page.getByRole('textbox').fill('Siapkan bahan presentasi untuk rapat direksi. '.repeat(44));
  await captureScreen(page, 'chat-too-long');
});

test('chat: cards', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone();
  await expect(page.getByTestId('pending-card').first()).toBeVisible();
  await captureScreen(page, 'chat-demo');

  for (const [name, text] of Object.entries(CARD_MESSAGES)) {
    await sendAndWait(page, t, text);
    await captureScreen(page, `chat-${name}`);
  }

  await sendAndWait(page, t, 'nabung 500rb');
  await captureScreen(page, 'chat-choices');
  await page
    .getByRole('button', { name: t('chat:cards.choose', { count: 3 }) })
    .last()
    .click();
  await captureScreen(page, 'chat-choices-sheet');
});

test('chat: message states', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone();
  await expect(page.getByText(t('chat:empty.title'))).toBeVisible();
  // These states need a failing AI provider, so they are added to a pull.
  const message = [
    buildMessage(1, 'bayar kos tanggal 15', { fallbackReason: 'keyRejected' }),
    buildMessage(2, 'yg kmrn itu tlg diurus', { status: 'failed' }),
    buildMessage(3, 'servis motor Sabtu pagi', { status: 'parsing' }),
  ];
  await page.route(/\/sync(\?|$)/, async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, records: { ...body.records, message } } });
  });
  await page.reload();
  await expect(page.getByText(t('chat:message.failed'))).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
  await sendMessage(page, 'beli galon', {
    field: t('chat:composer.label'),
    send: t('chat:composer.send'),
  });
  await expect(page.getByText(t('chat:message.waiting'))).toBeVisible();
  await captureScreen(page, 'chat-states');

  await pressButton(page, t('chat:message.failed'));
  await captureScreen(page, 'chat-retry');
});

for (const [name, fault, role] of [
  ['loading', 'stall', 'progressbar'],
  ['failed', 'error', 'alert'],
]) {
  test(`chat: history ${name}`, async ({ app, t, captureScreen }) => {
    const page = await app.openPhone();
    await pressButton(page, t('chat:empty.examples.grocery'));
    await expect(page.getByTestId('pending-card')).toHaveCount(3);
    await breakStorageReads(page, 'message/2027-01', fault);
    // A sync could deliver the messages again.
    await page.route(/\/sync(\?|$)/, () => undefined);
    await page.reload();
    await expect(page.getByRole(role)).toBeVisible();
    await captureScreen(page, `chat-history-${name}`);
  });
}

test('chat: masked amounts', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/money' });
  await pressButton(page, t('amounts.hide'));
  await openTab(page, t('tabs.chat'));
  await sendAndWait(page, t, 'makan siang 45rb, Budi pinjam 12jt');
  await page.getByText(/Budi pinjam/).click({ delay: 800 });
  await captureScreen(page, 'chat-masked');
});
