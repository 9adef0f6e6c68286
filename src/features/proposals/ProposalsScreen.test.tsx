import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, buildTask, NOW, ServerFailure, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const GOAL = buildRecord({ title: 'IELTS', deadline: null, notes: null, status: 'active' });
const TASK = buildTask('Send report', { goalId: GOAL.id, schedule: { date: '2027-01-12' } });
const PROPOSAL = buildRecord({
  clientId: null,
  routineId: null,
  proposerName: 'Claude',
  summary: 'Move the report to Friday.',
  idea: 'Friday is free.',
  changes: [
    {
      entity: 'item',
      operation: 'update',
      previous: TASK,
      record: { ...TASK, dueDate: '2027-01-15' },
      fields: ['dueDate'],
    },
  ],
  status: 'pending',
  expiresAt: '2027-01-11T08:30:00Z',
});

async function openProposal(fields = {}) {
  const phone = await startPhone({
    goal: [GOAL],
    item: [TASK],
    proposal: [{ ...PROPOSAL, ...fields }],
  });
  await renderApp(phone, '/proposals');
  await screen.findByText(PROPOSAL.summary);
  return phone;
}

/** Makes the server answer `action` by storing `status`, and then by failing with `failureCode`. */
function handleDecision({ server, userId }, action, status, failureCode = undefined) {
  server.handlers.set(`POST /proposals/${PROPOSAL.id}/${action}`, () => {
    server.putRecords(userId, { proposal: [{ ...PROPOSAL, status }] });
    if (failureCode) throw new ServerFailure(failureCode);
  });
}

async function editRecord(phone, entity, { id }, values) {
  await act(() => phone.account.writer.updateRecords(entity, [id], values));
}

function getApproveButton() {
  return screen.getByRole('button', { name: 'Approve' });
}

test('a pending proposal shows its proposer, idea, change and time left', async () => {
  await openProposal();

  for (const text of ['Claude', 'Friday is free.', /Tomorrow/, /Fri, 15 Jan/, '5 hours left']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Approve', 'Approved'],
  ['Reject', 'Rejected'],
])('%s moves the proposal to the history', async (action, status) => {
  handleDecision(await openProposal(), action.toLowerCase(), status.toLowerCase());

  await pressButton(action);

  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: action })).toBeNull();
});

test('a proposal in the history expands to its changes', async () => {
  await openProposal({ status: 'approved' });

  await pressButton(/Show 1 change/);

  expect(screen.getByText('Send report')).toBeOnTheScreen();
});

test.each([
  ['edits the same field', { dueDate: '2027-01-13' }],
  ['edits a field that merges with it', { reminder: null }],
  ['deletes the record', { deletedAt: NOW }],
])('A3: a proposal is out of date once the user %s', async (_name, values) => {
  await editRecord(await openProposal(), 'item', TASK, values);

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
  expect(getApproveButton()).toBeDisabled();
});

test.each([
  ['an edit of another field', 'item', TASK, { title: 'Send the report' }],
  ['the deletion of a goal that the task already had', 'goal', GOAL, { deletedAt: NOW }],
])('an update can still be approved after %s', async (_name, entity, record, values) => {
  await editRecord(await openProposal(), entity, record, values);

  expect(getApproveButton()).toBeEnabled();
});

test('a new task for a deleted goal is out of date', async () => {
  const record = buildTask('Practise writing', { goalId: GOAL.id });
  const phone = await openProposal({
    changes: [{ entity: 'item', operation: 'create', record, fields: [] }],
  });

  await editRecord(phone, 'goal', GOAL, { deletedAt: NOW });

  expect(screen.getByText('What this belongs to has been deleted')).toBeOnTheScreen();
});

test('proposal_outdated from the server is shown', async () => {
  handleDecision(await openProposal(), 'approve', 'pending', 'proposal_outdated');

  await pressButton('Approve');

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

test('proposal_closed is explained, and the other decision is shown', async () => {
  handleDecision(await openProposal(), 'approve', 'rejected', 'proposal_closed');

  await pressButton('Approve');

  expect(await screen.findByText(/was already decided/)).toBeOnTheScreen();
  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

test('a decision that fails offline can be sent again', async () => {
  const phone = await openProposal();
  handleDecision(phone, 'approve', 'approved');
  await act(() => phone.network.setOnline(false));
  await pressButton('Approve');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  await act(() => phone.network.setOnline(true));
  await pressButton('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a proposal expires on the phone without a sync', async () => {
  const phone = await openProposal();
  await act(() => phone.network.setOnline(false));

  jest.setSystemTime(new Date(PROPOSAL.expiresAt));
  await act(() => phone.device.enterForeground());

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});
