import { subscribeToServerEvents } from './serverEvents';

function subscribeWithFakeSockets() {
  const openSocket = jest.fn(() => ({ close: jest.fn() }));
  const listeners = { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
  const unsubscribe = subscribeToServerEvents({
    apiUrl: 'https://api.billwren.test',
    token: 'token-1',
    openSocket,
    ...listeners,
  });
  const getSocket = () => openSocket.mock.results.at(-1).value;
  return { openSocket, getSocket, unsubscribe, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('authenticates by subprotocol, which keeps the token out of the URL', () => {
  const { openSocket } = subscribeWithFakeSockets();

  expect(openSocket).toHaveBeenCalledWith('wss://api.billwren.test/events', ['bearer', 'token-1']);
});

test('delivers each message as an event', () => {
  const { getSocket, onEvent } = subscribeWithFakeSockets();

  getSocket().onmessage({ data: '{"type":"wallet"}' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'wallet' });
});

test('reconnects within a second of the first close', () => {
  const { openSocket, getSocket } = subscribeWithFakeSockets();

  getSocket().onclose();
  jest.advanceTimersByTime(1_000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('backs off to between 15 and 30 seconds after many failures', () => {
  const { openSocket, getSocket } = subscribeWithFakeSockets();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    getSocket().onclose();
    jest.runOnlyPendingTimers();
  }
  getSocket().onclose();
  openSocket.mockClear();

  jest.advanceTimersByTime(14_999);
  expect(openSocket).not.toHaveBeenCalled();

  jest.advanceTimersByTime(15_001);
  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('stops reconnecting once unsubscribed', () => {
  const { openSocket, getSocket, unsubscribe } = subscribeWithFakeSockets();
  getSocket().onclose();

  unsubscribe();
  jest.runAllTimers();

  expect(openSocket).toHaveBeenCalledTimes(1);
});
