import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '@/components/testing/interactions';
import { NOW, startPhone, TIME_ZONE } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

import { buildMessage } from '../testing/builders';
import { openChat } from '../testing/openChat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FAILED_LABEL = "Couldn't read this, edit and retry";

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

describe('after a restart', () => {
  async function restartApp(phone) {
    await screen.unmount();
    await jest.advanceTimersByTimeAsync(0);
    await renderApp(await phone.launch());
  }

  test('the composer holds the unsent text', async () => {
    const phone = await openChat();
    await typeMessage('beli su');

    await restartApp(phone);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('beli su');
  });

  test('the composer does not hold text that was sent', async () => {
    const phone = await openChat();
    await typeMessage('beli susu');
    await pressButton('Send');

    await restartApp(phone);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});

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
