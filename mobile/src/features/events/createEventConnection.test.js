import { createEventConnection } from './createEventConnection';

const CREDENTIALS = { token: 'secret', membershipId: 'player-1' };

function openConnection() {
  const sockets = [];
  const onEvent = jest.fn();
  function createWebSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const connection = createEventConnection({
    services: { apiBaseUrl: 'https://api.example.com', createWebSocket },
    credentials: CREDENTIALS,
  });
  connection.subscribe(onEvent);
  connection.open();
  return { connection, sockets, onEvent };
}

function receiveEvent(socket, type) {
  socket.onmessage({ data: JSON.stringify({ type }) });
}

function measureReconnectionDelayMs(sockets) {
  const closeTime = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The upper bound of the jitter.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('the credentials are in the first message, and not in the URL', () => {
  const [socket] = openConnection().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.send).toHaveBeenCalledWith(JSON.stringify(CREDENTIALS));
});

test('heartbeats keep the socket open', () => {
  const [socket] = openConnection().sockets;

  for (let count = 0; count < 10; count += 1) {
    jest.advanceTimersByTime(25_000);
    receiveEvent(socket, 'heartbeat');
  }

  expect(socket.close).not.toHaveBeenCalled();
});

test('a socket that is silent for 60 seconds is replaced', () => {
  const { sockets } = openConnection();
  receiveEvent(sockets[0], 'ready');

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('the reconnection delay doubles up to a minute', () => {
  const { sockets } = openConnection();

  const delaysMs = Array.from({ length: 8 }, () => measureReconnectionDelayMs(sockets));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('a message resets the reconnection delay', () => {
  const { sockets } = openConnection();
  measureReconnectionDelayMs(sockets);

  receiveEvent(sockets.at(-1), 'ready');

  expect(measureReconnectionDelayMs(sockets)).toBe(1000);
});

test.each([4401, 4403])('the close code %i is reported as a refusal', (code) => {
  const { sockets, onEvent } = openConnection();

  sockets[0].onclose({ code });

  expect(onEvent).toHaveBeenCalledWith({ type: 'refused' });
});

test('close cancels a scheduled reconnection', () => {
  const { connection, sockets } = openConnection();
  sockets[0].onclose({ code: 1006 });

  connection.close();

  expect(jest.getTimerCount()).toBe(0);
});
