import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildTask, NOW } from '@/testing/phone';
import { openApp } from '@/testing/renderApp';

import { buildCreate, buildParsedMessage, buildPerson, buildUpdate } from '../testing/builders';
import { openChat } from '../testing/openChat';

function openTaskCard(task, cardFields = {}) {
  return openChat(buildParsedMessage([buildCreate('item', task)], cardFields));
}

describe('cards', () => {
  test('a card shows its type, date and repeat, and is not saved before Save all', async () => {
    const schedule = { date: '2027-01-12', time: '08:00', repeat: 'daily' };
    const phone = await openTaskCard(buildTask('Vitamins', { schedule }));

    expect(screen.getByText('Task · Tomorrow, 08:00 · Every day')).toBeOnTheScreen();
    expect(phone.listRecords('item')).toEqual([]);
  });

  test('Save all works offline, and the saved card opens its record', async () => {
    const phone = await openTaskCard(buildTask('Report'));
    await act(() => phone.network.setOnline(false));

    await pressButton('Save all');
    await pressButton(/^Report/);

    expect(await screen.findByText('Edit task')).toBeOnTheScreen();
  });

  test('Undo brings a dropped card back', async () => {
    await openTaskCard(buildTask('Report'));

    await pressButton('Drop Report');
    expect(screen.queryByRole('button', { name: 'Save all' })).toBeNull();
    await pressButton('Undo dropping Report');

    expect(screen.getByRole('button', { name: 'Save all' })).toBeOnTheScreen();
  });

  test('editing changes the card, clears its warnings and saves no record', async () => {
    const phone = await openTaskCard(buildTask('Report'), { warnings: ['impossibleDate'] });

    await pressButton(/That date doesn’t exist/);
    await fireEvent.changeText(await screen.findByDisplayValue('Report'), 'Annual report');
    await pressButton(/^Save$/);

    expect(await screen.findByRole('button', { name: 'Drop Annual report' })).toBeOnTheScreen();
    expect(screen.queryByText(/That date doesn’t exist/)).toBeNull();
    expect(phone.listRecords('item')).toEqual([]);
  });

  test('an edited update card still changes the existing record', async () => {
    const entry = buildPerson('Sari', 'istri');
    const phone = await openChat({
      memoryEntry: [entry],
      ...buildParsedMessage([buildUpdate('memoryEntry', entry, { facts: 'istri\nsuka mawr' })]),
    });

    await pressButton(/^Sari/);
    await fireEvent.changeText(await screen.findByDisplayValue(/suka mawr/), 'istri\nsuka mawar');
    await pressButton(/^Save$/);
    await pressButton('Save all');

    expect(phone.listRecords('memoryEntry')).toEqual([{ ...entry, facts: 'istri\nsuka mawar' }]);
  });

  test.each([
    ['the same item', {}, 1],
    ['a done item', { status: 'done', completedAt: NOW }, 0],
    ['an item on another date', { dueDate: '2027-01-12' }, 0],
    ['an item of another type', { type: 'grocery' }, 0],
  ])('a card’s duplicate warning, with %s on the list', async (_, fields, expectedCount) => {
    const item = [{ ...buildTask('report'), ...fields }];

    await openChat({ item, ...buildParsedMessage([buildCreate('item', buildTask('Report'))]) });

    expect(screen.queryAllByText('This is already on your list.')).toHaveLength(expectedCount);
  });

  test('an old saved card does not call its repeating task missed', async () => {
    const schedule = { date: '2027-01-07', time: '08:00', repeat: 'daily' };

    await openTaskCard(buildTask('Vitamins', { schedule }), { status: 'saved' });

    expect(screen.getByText('Thu, 7 Jan, 08:00 · Every day')).toBeOnTheScreen();
  });

  test('a card says that its time has passed', async () => {
    await openTaskCard(buildTask('Report', { schedule: { date: '2027-01-11', time: '09:00' } }));

    expect(screen.getByText('This time has already passed.')).toBeOnTheScreen();
  });

  test('a card shows the facts of the person that it mentions', async () => {
    await openChat({
      memoryEntry: [buildPerson('Sari', 'istri\nalergi udang')],
      ...buildParsedMessage([buildCreate('item', buildTask('Makan malam sama istri'))]),
    });

    expect(screen.getByText('Sari: istri · alergi udang')).toBeOnTheScreen();
  });

  test('an update shows the current value and the new one', async () => {
    const task = buildTask('Report', { schedule: { date: '2027-01-11' } });
    await openChat({
      item: [{ ...task, dueDate: '2027-01-12' }],
      ...buildParsedMessage([buildUpdate('item', task, { dueDate: '2027-01-15' })]),
    });

    expect(screen.getByLabelText('When: from Tomorrow to Fri, 15 Jan')).toBeOnTheScreen();
  });

  test('the user chooses the record that an update applies to', async () => {
    const tasks = [buildTask('Sales report'), buildTask('Tax report')];
    const choices = tasks.map((task) =>
      buildUpdate('item', task, { status: 'done', completedAt: NOW }),
    );
    const phone = await openChat({ item: tasks, ...buildParsedMessage([choices[0]], { choices }) });

    await pressButton(/Choose/);
    await fireEvent.press(await screen.findByRole('radio', { name: /Tax report/ }));
    await pressButton('Save all');

    expect(phone.listRecords('item')).toMatchObject([{ status: 'open' }, { status: 'done' }]);
  });
});

describe('tab badge', () => {
  const buildTaskMessage = (cardFields) =>
    buildParsedMessage([buildCreate('item', buildTask('Report'))], cardFields);

  async function receiveOnToday(records) {
    const phone = await openApp('/today');
    await act(() => phone.receiveRecords(records));
  }

  test('a pending card marks the Chat tab until it is opened', async () => {
    await receiveOnToday(buildTaskMessage());

    await fireEvent.press(screen.getByRole('tab', { name: 'Chat, unsaved cards' }));

    expect(screen.queryByLabelText('Chat, unsaved cards')).toBeNull();
  });

  test.each([{ status: 'saved' }, { status: 'dropped' }, { createdAt: '2027-01-09T02:59:00Z' }])(
    'a card with %j does not mark the tab',
    async (cardFields) => {
      await receiveOnToday(buildTaskMessage(cardFields));

      expect(screen.queryByLabelText('Chat, unsaved cards')).toBeNull();
    },
  );

  test('a card of a deleted message does not mark the tab', async () => {
    const { message, parsedItem } = buildTaskMessage();
    await receiveOnToday({ message: [{ ...message[0], deletedAt: NOW }], parsedItem });

    expect(screen.queryByLabelText('Chat, unsaved cards')).toBeNull();
  });
});
