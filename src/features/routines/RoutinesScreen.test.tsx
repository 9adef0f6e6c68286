import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, NOW, ServerFailure, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const ROUTINE = buildRecord({
  instruction: 'List unpaid bills',
  schedule: { repeat: 'weekly', startDate: '2027-01-04', startTime: '09:00' },
  enabled: true,
  lastRunAt: null,
  lastResult: null,
});

async function openRoutines(...routine) {
  const phone = await startPhone({ routine });
  phone.server.handlers.set('POST /routines/check', ({ body }) => {
    if (body.instruction === 'email my boss') throw new ServerFailure('unsupported_instruction');
    return { schedules: [] };
  });
  await renderApp(phone, '/routines');
  return phone;
}

async function addRoutine(instruction) {
  await pressButton('Add routine');
  await fireEvent.changeText(await screen.findByLabelText('Instruction'), instruction);
  await pressButton('Save');
}

test('the next run skips a time that has passed today', async () => {
  await openRoutines(ROUTINE);

  expect(await screen.findByText('Next: Mon, 18 Jan, 09:00')).toBeOnTheScreen();
});

test('the toggle pauses a routine', async () => {
  const phone = await openRoutines(ROUTINE);

  await fireEvent.press(await screen.findByRole('switch', { name: ROUTINE.instruction }));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(phone.listRecords('routine')).toMatchObject([{ enabled: false }]);
});

test('Run now shows the result', async () => {
  const { server, userId } = await openRoutines(ROUTINE);
  server.handlers.set(`POST /routines/${ROUTINE.id}/run`, () =>
    server.putRecords(userId, {
      routine: [{ ...ROUTINE, lastRunAt: NOW, lastResult: 'All paid' }],
    }),
  );

  await pressButton('Run now');

  expect(await screen.findByText('All paid')).toBeOnTheScreen();
});

test('Run now fails offline with a message', async () => {
  const phone = await openRoutines(ROUTINE);
  await act(() => phone.network.setOnline(false));

  await pressButton('Run now');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('an unsupported instruction is not saved, and examples are offered', async () => {
  const phone = await openRoutines();

  await addRoutine('email my boss');

  expect(await screen.findByText(/^Beres can’t do that/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'List unpaid bills' })).toBeOnTheScreen();
  expect(phone.listRecords('routine')).toEqual([]);
});

test('the form saves offline', async () => {
  const phone = await openRoutines();
  await act(() => phone.network.setOnline(false));

  await addRoutine('beli telur');

  expect(await screen.findByRole('switch', { name: 'beli telur' })).toBeChecked();
});

test('an unchanged instruction is not checked when the schedule is edited', async () => {
  await openRoutines({ ...ROUTINE, instruction: 'email my boss' });
  await pressButton(/email my boss/);

  await fireEvent.press(await screen.findByRole('radio', { name: 'Friday' }));
  await pressButton('Save');

  expect(await screen.findByText('Every Friday, 09:00')).toBeOnTheScreen();
});

test('a blank instruction is refused', async () => {
  await openRoutines();

  await addRoutine('');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test.each([
  ['Every Friday, 09:00', '2027-01-15'],
  ['Every Monday, 09:00', '2027-01-11'],
])('"%s" can be chosen when the instruction states another schedule', async (label, startDate) => {
  const phone = await openRoutines();
  phone.server.handlers.set('POST /routines/check', () => ({
    schedules: [{ ...ROUTINE.schedule, startDate: '2027-01-15' }],
  }));
  await addRoutine('every Friday list unpaid bills');

  await pressButton(label);

  expect(phone.listRecords('routine')).toMatchObject([{ schedule: { startDate } }]);
});

test('the last result hides its amounts while amounts are masked', async () => {
  const phone = await openRoutines({ ...ROUTINE, lastRunAt: NOW, lastResult: 'Listrik Rp362.000' });

  await act(async () => phone.services.preferences.setState({ areAmountsMasked: true }));

  expect(await screen.findByText(/^Listrik/)).not.toHaveTextContent(/362/);
});
