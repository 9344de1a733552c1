import {createInMemoryAdapters} from '../../../dev/adapters/memory/createInMemoryAdapters';
import {
  createUser,
  NEW_TOKENS,
  SESSION,
} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {useConnectionStore} from '../../store/connectionStore';
import {ApiError, NetworkError} from '../ApiError';
import {api} from './api';
import {configureHttpClient, resolveApiUrl} from './httpClient';
import {configureSession, endSession, getSession, saveSession} from './session';

async function createSignedInClient() {
  const server = createServer();
  const {credentialStore} = createInMemoryAdapters();
  configureHttpClient('https://api.example.org', server.adapter);
  configureSession({credentialStore, clearUserData: async () => {}});
  await saveSession(SESSION);
  return {server, credentialStore};
}

function expireAccessToken(server) {
  server.setHandler('get', '/me', ({authorization}) => {
    if (authorization !== 'Bearer access-2') {
      throw new ApiError(401, 'invalid_token');
    }
    return createUser();
  });
}

describe('transport', () => {
  test('sends the bearer token', async () => {
    const {server} = await createSignedInClient();

    await api.get('/me');

    expect(server.listRequests('get', '/me')).toMatchObject([
      {authorization: 'Bearer access-1'},
    ]);
  });

  test('sets a timeout of 15 seconds', async () => {
    const adapter = jest.fn(createServer().adapter);
    configureHttpClient('https://api.example.org', adapter);

    await api.get('/health');

    expect(adapter.mock.calls[0][0].timeout).toBe(15000);
  });

  test('encodes a path parameter', async () => {
    const {server} = await createSignedInClient();

    await api.get('/clubs/{club_id}', {path: {club_id: 'a/b?c'}});

    expect(server.listRequests('get', '/clubs/{club_id}')).toMatchObject([
      {path: {club_id: 'a%2Fb%3Fc'}},
    ]);
  });

  test('resolves an absolute URL below the API origin', async () => {
    await createSignedInClient();

    const url = resolveApiUrl('https://other.example.org/file');

    expect(new URL(url).origin).toBe('https://api.example.org');
  });

  test('repeats a read once after a network error', async () => {
    const {server} = await createSignedInClient();
    server.isReachable = false;

    await expect(api.get('/me')).rejects.toThrow(NetworkError);

    expect(server.listRequests('get', '/me')).toHaveLength(2);
  });

  test('does not repeat a write after a network error', async () => {
    const {server} = await createSignedInClient();
    server.isReachable = false;

    await expect(api.patch('/me', {body: {locale: 'de'}})).rejects.toThrow(
      NetworkError,
    );

    expect(server.listRequests('patch', '/me')).toHaveLength(1);
  });

  test('does not repeat a read that the API refused', async () => {
    const {server} = await createSignedInClient();
    server.setError('get', '/me', 503, 'service_unavailable');

    await expect(api.get('/me')).rejects.toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });

    expect(server.listRequests('get', '/me')).toHaveLength(1);
  });

  test('treats a proxy error page as an unreachable server', async () => {
    configureHttpClient('https://api.example.org', async config => ({
      status: 502,
      headers: {},
      config,
      data: '<h1>Bad Gateway</h1>',
    }));

    await expect(api.get('/health')).rejects.toThrow(NetworkError);

    expect(useConnectionStore.getState().isServerReachable).toBe(false);
  });
});

describe('token refresh', () => {
  test('parallel 401 responses share one refresh', async () => {
    const {server} = await createSignedInClient();
    expireAccessToken(server);

    const users = await Promise.all([api.get('/me'), api.get('/me')]);

    expect(users).toMatchObject([{id: 'user-1'}, {id: 'user-1'}]);
    expect(server.listRequests('post', '/auth/refresh')).toMatchObject([
      {body: {refresh_token: 'refresh-1'}},
    ]);
  });

  test('the rotated tokens are stored', async () => {
    const {server, credentialStore} = await createSignedInClient();
    expireAccessToken(server);

    await api.get('/me');

    expect(await credentialStore.getItem('pennant.session')).toContain(
      'refresh-2',
    );
  });

  test('a second 401 does not refresh again', async () => {
    const {server} = await createSignedInClient();
    server.setError('get', '/me', 401, 'invalid_token');

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('a rejected refresh signs out', async () => {
    const {server, credentialStore} = await createSignedInClient();
    expireAccessToken(server);
    server.setError('post', '/auth/refresh', 401, 'session_ended');

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(getSession()).toBeNull();
    expect(await credentialStore.getItem('pennant.session')).toBeNull();
  });

  test.each([
    ['a network error', new Error('Network Error')],
    ['a server error', new ApiError(503, 'service_unavailable')],
  ])('%s during the refresh keeps the session', async (_name, error) => {
    const {server} = await createSignedInClient();
    expireAccessToken(server);
    server.setHandler('post', '/auth/refresh', () => Promise.reject(error));

    await expect(api.get('/me')).rejects.toThrow();

    expect(getSession()).toEqual(SESSION);
  });

  test('a refresh that finishes after sign-out does not sign in again', async () => {
    const {server} = await createSignedInClient();
    expireAccessToken(server);
    server.setHandler('post', '/auth/refresh', async () => {
      await endSession();
      return NEW_TOKENS;
    });

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(getSession()).toBeNull();
  });
});
