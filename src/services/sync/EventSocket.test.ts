import { EventSocket } from './EventSocket';

beforeEach(() => jest.useFakeTimers());

function connectToFailingServer() {
  const attempts = [];
  const onSyncNeeded = jest.fn();
  function openSocket(url, protocols, listeners) {
    attempts.push({ url, protocols, listeners, time: Date.now() });
    const timer = setTimeout(listeners.onClose);
    return () => clearTimeout(timer);
  }
  const socket = new EventSocket({ apiUrl: 'https://beres.test', openSocket }, 'jwt', onSyncNeeded);
  socket.connect();
  return { socket, attempts, onSyncNeeded };
}

test('the token is sent as a subprotocol, not in the URL', () => {
  expect(connectToFailingServer().attempts).toMatchObject([
    { url: 'wss://beres.test/events', protocols: ['beres', 'jwt'] },
  ]);
});

test('reconnection backs off from under a second to at most 30 seconds', () => {
  const { attempts } = connectToFailingServer();

  jest.advanceTimersByTime(300_000);

  const delays = attempts.slice(1).map(({ time }, index) => time - attempts[index].time);
  expect(delays[0]).toBeLessThanOrEqual(1001);
  expect(delays.at(-1)).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(30_001);
});

test('an opened socket starts a sync, to cover missed events', () => {
  const { attempts, onSyncNeeded } = connectToFailingServer();

  attempts[0].listeners.onOpen();

  expect(onSyncNeeded).toHaveBeenCalledTimes(1);
});

test('a disconnected socket does not reconnect', () => {
  const { socket, attempts } = connectToFailingServer();
  jest.advanceTimersByTime(1);

  socket.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(attempts).toHaveLength(1);
});
