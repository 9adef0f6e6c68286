import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '@/components/testing/pressButton';
import { buildTask, NOW, startPhone, TIME_ZONE } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

import {
  buildCreate,
  buildMessage,
  buildParsedMessage,
  buildPerson,
  buildUpdate,
} from '../testing/builders';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FAILED_LABEL = "Couldn't read this, edit and retry";

async function openChat(records = {}) {
  const phone = await startPhone(records);
  await renderApp(phone);
  await screen.findByLabelText('Message');
  return phone;
}

function openTaskCard(task, cardFields = {}) {
  return openChat(buildParsedMessage([buildCreate('item', task)], cardFields));
}

function typeMessage(text) {
  return fireEvent.changeText(screen.getByLabelText('Message'), text);
}

/** The list starts at its last message, and no native scroll event makes it render the others. */
async function scrollToTop() {
  const size = { width: 400, height: 900 };
  await fireEvent.scroll(await screen.findByTestId('message-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });
}

async function longPressMessage(text) {
  await fireEvent(await screen.findByText(text), 'longPress');
}

describe('sending', () => {
  test('a message is queued with the time and zone in which it was typed', async () => {
    const phone = await openChat();

    await typeMessage(' beli susu\n');
    await pressButton('Send');

    expect(phone.listRecords('message')).toMatchObject([
      {
        text: 'beli susu',
        status: 'queued',
        timeZone: TIME_ZONE,
        typedAt: expect.stringMatching(/^2027-01-11T03:00/),
      },
    ]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('sending writes this device’s language to the profile', async () => {
    const phone = await openChat();
    const [profile] = phone.listRecords('profile');
    await act(() => phone.receiveRecords({ profile: [{ ...profile, locale: 'id' }] }));

    await typeMessage('hello');
    await pressButton('Send');

    expect(phone.listRecords('profile')).toMatchObject([{ locale: 'en' }]);
  });

  test('tapping an example sends it', async () => {
    const phone = await openChat();

    await pressButton(/Lunch 45k/);

    expect(phone.listRecords('message')).toMatchObject([{ text: 'Lunch 45k, parking 5k' }]);
  });

  test('an offline message is waiting to send', async () => {
    const phone = await openChat();
    await act(() => phone.network.setOnline(false));

    await typeMessage('beli susu');
    await pressButton('Send');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('text past the limit is kept whole and cannot be sent', async () => {
    await openChat();

    await typeMessage('a'.repeat(2005));

    expect(screen.getByText('Too long by 5 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2005));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an emoji counts as one character', async () => {
    await openChat();

    await typeMessage('🥛'.repeat(2000));

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

describe('message states', () => {
  test('a message with the user’s own model shows that it is being read', async () => {
    await openChat({ message: [buildMessage('beli susu', { status: 'parsing' })] });

    expect(screen.getByRole('progressbar', { name: 'Reading your message' })).toBeOnTheScreen();
  });

  test('a retry queues the same message with the edited text', async () => {
    const message = buildMessage('bli ssu', { status: 'failed' });
    const phone = await openChat({ message: [message] });

    await pressButton(FAILED_LABEL);
    await typeMessage('beli susu');
    await pressButton('Send');

    expect(phone.listRecords('message')).toMatchObject([
      { id: message.id, text: 'beli susu', status: 'queued' },
    ]);
  });

  test('editing a failed message keeps the draft of a new one', async () => {
    await openChat({ message: [buildMessage('bli ssu', { status: 'failed' })] });
    await typeMessage('half typed');

    await pressButton(FAILED_LABEL);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('bli ssu');
    await pressButton('Stop editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('half typed');
  });

  test('the fallback notice names its cause', async () => {
    await openChat({ message: [buildMessage('beli susu', { fallbackReason: 'noCredit' })] });

    expect(screen.getByText(/no credit left, so the built-in model read this/)).toBeOnTheScreen();
  });
});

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
    const phone = await startPhone();
    await renderApp(phone, '/today');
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

describe('history', () => {
  test('a list in a reply sets the details of each entry under its name', async () => {
    await openChat({
      message: [buildMessage('Bills\n• Listrik · Rp420.000 · due today', { role: 'assistant' })],
    });

    expect(screen.getByText('Listrik')).toBeOnTheScreen();
    expect(screen.getByText('Rp420.000 · due today')).toBeOnTheScreen();
  });

  test('each local day has one separator', async () => {
    const instants = ['2027-01-10T16:59:00Z', '2027-01-10T17:01:00Z', NOW];
    await openChat({ message: instants.map((createdAt) => buildMessage('halo', { createdAt })) });

    await scrollToTop();

    expect(await screen.findAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  });

  test('after a restart, earlier months load until they fill the screen', async () => {
    const phone = await startPhone({
      message: [
        buildMessage('in October', { createdAt: '2026-10-05T03:00:00Z' }),
        buildMessage('now'),
      ],
    });

    await renderApp(await phone.launch());
    await scrollToTop();

    expect(await screen.findByText('in October')).toBeOnTheScreen();
  });

  test('a long press copies a message', async () => {
    await openChat({ message: [buildMessage('B 1234 XYZ', { role: 'assistant' })] });

    await longPressMessage('B 1234 XYZ');
    await pressButton('Copy text');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('B 1234 XYZ'));
  });

  test('masked amounts are hidden in a message and in its sheet', async () => {
    const phone = await openChat({ message: [buildMessage('makan 45rb')] });
    await act(() => phone.services.preferences.setState({ areAmountsMasked: true }));

    await longPressMessage('makan Rp••••••');

    expect(screen.getAllByText('makan Rp••••••', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('deleting a message hides its reply until Undo', async () => {
    const question = buildMessage('plat mobil?');
    await openChat({
      message: [
        question,
        buildMessage('B 1234 XYZ', { role: 'assistant', replyToId: question.id }),
      ],
    });
    await scrollToTop();

    await longPressMessage('plat mobil?');
    await pressButton(/Delete message/);
    expect(screen.queryByText('B 1234 XYZ')).toBeNull();
    await pressButton('Undo');

    expect(await screen.findByText('B 1234 XYZ')).toBeOnTheScreen();
  });
});
