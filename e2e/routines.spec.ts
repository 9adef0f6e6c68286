import { routines as english } from '@/i18n/en/routines';
import { routines as indonesian } from '@/i18n/id/routines';

import { EMAIL, expect, getVisibleText, NOW, pressButton, test } from './support/fixtures';
import { setNotificationPermission } from './support/notifications';
import { buildRoutine } from './support/routines';

const FRIDAY_MORNING = '2027-01-15T09:01:00+07:00';

async function saveInstruction(page, instruction) {
  await page.getByRole('textbox', { name: 'Instruction' }).fill(instruction);
  await pressButton(page, 'Save');
}

test('a routine posts its report to Chat on the weekday that its instruction states', async ({
  app,
}) => {
  const bill = {
    id: crypto.randomUUID(),
    name: 'Listrik',
    amountMinor: 36_200_000,
    currency: 'IDR',
    dueDay: 12,
    startMonth: '2027-01',
    createdAt: NOW,
    deletedAt: null,
  };
  const page = await app.openPhone({ path: '/routines', records: { bill: [bill] } });
  await setNotificationPermission(page, { status: 'blocked' });
  await pressButton(page, 'Add routine');
  await saveInstruction(page, 'every Friday list unpaid bills in chat');
  await pressButton(page, 'Every Friday, 09:00');
  const secondPage = await app.openPhone({ path: '/routines' });
  await expect(getVisibleText(secondPage, 'Next: Fri, 15 Jan, 09:00')).toBeVisible();

  await app.setTime(FRIDAY_MORNING);

  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
  await expect(getVisibleText(page, /You have Rp362\.000 in unpaid bills.*Listrik/s)).toBeVisible();
});

test('an instruction that cannot be carried out is refused, and an example replaces it', async ({
  app,
}) => {
  const page = await app.openPhone({ path: '/routines' });
  await pressButton(page, 'Add routine');

  await saveInstruction(page, 'email my boss');

  await expect(getVisibleText(page, english.form.unsupported)).toBeVisible();
  await pressButton(page, 'List unpaid bills');
  await pressButton(page, 'Save');
  await expect(page.getByRole('switch', { name: 'List unpaid bills' })).toBeChecked();
});

test('the server accepts every example instruction', async ({ server }) => {
  const { token } = await server.startSession(EMAIL);

  for (const instruction of [english, indonesian].flatMap(({ examples }) =>
    Object.values(examples),
  )) {
    const check = server.send('POST', '/routines/check', { token, body: { instruction } });
    await expect.soft(check, instruction).resolves.toBeDefined();
  }
});

test('acceptance 10: rejecting a proposal leaves the lists unchanged, and approving one adds the task', async ({
  app,
}) => {
  const routine = buildRoutine('add task Water the plants');
  const page = await app.openPhone({ path: '/routines', records: { routine: [routine] } });
  await setNotificationPermission(page, { status: 'blocked' });

  async function decideNewProposal(decision, status) {
    await pressButton(page, 'Run now');
    await pressButton(page, 'Review proposal');
    await pressButton(page, decision);
    await expect(getVisibleText(page, status)).toBeVisible();
    await pressButton(page, 'Back');
  }

  await decideNewProposal('Reject', 'Rejected');
  const listsPage = await app.openPhone({ path: '/lists' });
  await expect(getVisibleText(listsPage, 'No tasks yet')).toBeVisible();

  await decideNewProposal('Approve', 'Approved');
  await expect(listsPage.getByRole('checkbox', { name: 'Water the plants' })).toHaveCount(1);
});
