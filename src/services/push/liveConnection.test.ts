import {createServerMessage} from '../../../dev/api/notificationFixtures';
import {initializeServices} from '../../../dev/testing/initializeServices';
import {getSession} from '../http/session';
import {LiveConnection, subscribeToPushMessages} from './liveConnection';
import {loadDeviceToken} from './pushStorage';

const ABNORMAL_CLOSURE = 1006;
const UNAUTHORIZED = 4401;

let server;
let sockets;
let connection;
let handlers;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const services = await initializeServices();
  const {socketFactory} = services.adapters;
  server = services.server;
  sockets = socketFactory.sockets;
  handlers = {
    onStateChange: jest.fn(),
    onUpdate: jest.fn(),
    onReconnect: jest.fn(),
  };
  connection = new LiveConnection({
    socketFactory,
    clubId: 'club-1',
    ...handlers,
  });
  connection.connect();
});

afterEach(() => {
  connection.close();
  jest.restoreAllMocks();
});

async function acceptConnection() {
  const socket = sockets.at(-1);
  socket.emitOpen();
  await jest.advanceTimersByTimeAsync(0);
  socket.emitMessage({type: 'ready'});
  return socket;
}

/** Closes the current socket and returns the delay until the next one opens. */
async function dropConnection(closeCode = ABNORMAL_CLOSURE) {
  const closedAt = Date.now();
  sockets.at(-1).emitClose(closeCode);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

test('sends the tokens in the first message, not in the URL', async () => {
  const deviceToken = await loadDeviceToken();

  const socket = await acceptConnection();

  expect(socket.url).toBe('wss://api.example.org/ws');
  expect(socket.sentMessages).toEqual([
    {access_token: 'access-1', club_id: 'club-1', device_token: deviceToken},
  ]);
});

test('passes a push message to the subscribers', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToPushMessages(listener);
  const socket = await acceptConnection();

  socket.emitMessage({
    type: 'push',
    message: createServerMessage({ref_id: 'booking-7', club_id: 'club-2'}),
  });
  unsubscribe();

  expect(listener.mock.calls).toMatchObject([
    [{refId: 'booking-7', clubId: 'club-2'}],
  ]);
});

test('doubles the backoff up to 30 seconds', async () => {
  const delays = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    delays.push(await dropConnection());
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

test('jitter shortens the backoff by up to half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(await dropConnection()).toBe(500);
});

test('resets the backoff once a connection is ready', async () => {
  await dropConnection();
  await dropConnection();
  await acceptConnection();

  expect(await dropConnection()).toBe(1000);
});

test('calls onReconnect only for a connection that follows a failure', async () => {
  await acceptConnection();
  await dropConnection();
  await acceptConnection();

  expect(handlers.onReconnect).toHaveBeenCalledTimes(1);
});

test('reports the state as not live after a drop', async () => {
  await acceptConnection();
  await dropConnection();

  expect(handlers.onStateChange.mock.calls).toEqual([[true], [false]]);
});

test('reconnects with a refreshed token after an unauthorized close', async () => {
  await dropConnection(UNAUTHORIZED);

  const socket = await acceptConnection();

  expect(socket.sentMessages).toMatchObject([{access_token: 'access-2'}]);
});

test('signs out when the server has ended the session', async () => {
  server.setError('post', '/auth/refresh', 401, 'session_ended');

  await dropConnection(UNAUTHORIZED);

  expect(getSession()).toBeNull();
});

test('replaces a socket that is not ready within 15 seconds', async () => {
  await jest.advanceTimersByTimeAsync(16_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('replaces a socket that does not answer a ping', async () => {
  const socket = await acceptConnection();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(socket.sentMessages.at(-1)).toEqual({type: 'ping'});
  expect(sockets.map(({isClosed}) => isClosed)).toEqual([true, false]);
});

test('keeps a socket that answers a ping', async () => {
  const socket = await acceptConnection();
  await jest.advanceTimersByTimeAsync(30_000);

  socket.emitMessage({type: 'pong'});
  await jest.advanceTimersByTimeAsync(16_000);

  expect(socket.isClosed).toBe(false);
});

test('does not reconnect after close', async () => {
  const socket = await acceptConnection();

  connection.close();
  socket.emitClose(1000);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
