import {
  createUser,
  NEW_TOKENS,
  SESSION,
} from '../../../dev/api/accountFixtures';
import {createServer} from '../../../dev/api/createServer';
import {initializeServices} from '../../../dev/testing/initializeServices';
import {useConnectionStore} from '../../store/connectionStore';
import {ApiError, NetworkError} from '../ApiError';
import {changePassword} from '../auth';
import {api} from './api';
import {configureHttpClient, resolveApiUrl} from './httpClient';
import {endSession, getSession, saveSession} from './session';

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
    const {server} = await initializeServices();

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
    const {server} = await initializeServices();

    await api.get('/clubs/{club_id}', {path: {club_id: 'a/b?c'}});

    expect(server.listRequests('get', '/clubs/{club_id}')).toMatchObject([
      {path: {club_id: 'a%2Fb%3Fc'}},
    ]);
  });

  test('resolves an absolute URL below the API origin', async () => {
    await initializeServices();

    const url = resolveApiUrl('https://other.example.org/file');

    expect(new URL(url).origin).toBe('https://api.example.org');
  });

  test('repeats a read once after a network error', async () => {
    const {server} = await initializeServices();
    server.isReachable = false;

    await expect(api.get('/me')).rejects.toThrow(NetworkError);

    expect(server.listRequests('get', '/me')).toHaveLength(2);
  });

  test('does not repeat a write after a network error', async () => {
    const {server} = await initializeServices();
    server.isReachable = false;

    await expect(api.patch('/me', {body: {locale: 'de'}})).rejects.toThrow(
      NetworkError,
    );

    expect(server.listRequests('patch', '/me')).toHaveLength(1);
  });

  test('does not repeat a read that the API refused', async () => {
    const {server} = await initializeServices();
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
    const {server} = await initializeServices();
    expireAccessToken(server);

    const users = await Promise.all([api.get('/me'), api.get('/me')]);

    expect(users).toMatchObject([{id: 'user-1'}, {id: 'user-1'}]);
    expect(server.listRequests('post', '/auth/refresh')).toMatchObject([
      {body: {refresh_token: 'refresh-1'}},
    ]);
  });

  test('the rotated tokens are stored', async () => {
    const {server, adapters} = await initializeServices();
    expireAccessToken(server);

    await api.get('/me');

    expect(await adapters.credentialStore.getItem('pennant.session')).toContain(
      'refresh-2',
    );
  });

  test('a second 401 does not refresh again', async () => {
    const {server} = await initializeServices();
    server.setError('get', '/me', 401, 'invalid_token');

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('a rejected refresh signs out', async () => {
    const {server, adapters} = await initializeServices();
    expireAccessToken(server);
    server.setError('post', '/auth/refresh', 401, 'session_ended');

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(getSession()).toBeNull();
    expect(
      await adapters.credentialStore.getItem('pennant.session'),
    ).toBeNull();
  });

  test.each([
    ['a network error', new Error('Network Error')],
    ['a server error', new ApiError(503, 'service_unavailable')],
  ])('%s during the refresh keeps the session', async (_name, error) => {
    const {server} = await initializeServices();
    expireAccessToken(server);
    server.setHandler('post', '/auth/refresh', () => Promise.reject(error));

    await expect(api.get('/me')).rejects.toThrow();

    expect(getSession()).toEqual(SESSION);
  });

  test('a refresh that finishes after sign-out does not sign in again', async () => {
    const {server} = await initializeServices();
    expireAccessToken(server);
    server.setHandler('post', '/auth/refresh', async () => {
      await endSession();
      return NEW_TOKENS;
    });

    await expect(api.get('/me')).rejects.toMatchObject({status: 401});

    expect(getSession()).toBeNull();
  });
});

describe('a response that outlives its session', () => {
  test.each([
    ['a sign-out', endSession],
    [
      'another user’s sign-in',
      () => saveSession({...SESSION, userId: 'user-2'}),
    ],
  ])('is discarded after %s', async (_name, changeSession) => {
    const {server} = await initializeServices();
    server.setHandler('get', '/me', async () => {
      await changeSession();
      return createUser();
    });

    await expect(api.get('/me')).rejects.toMatchObject({code: 'session_ended'});
  });
});

describe('password change', () => {
  const PASSWORD_TOKENS = {...NEW_TOKENS, refresh_token: 'refresh-3'};

  test('does not undo a sign-out', async () => {
    const {server} = await initializeServices();
    server.setHandler('put', '/me/password', async () => {
      await endSession();
      return PASSWORD_TOKENS;
    });

    await Promise.allSettled([changePassword({new_password: 'topspin-lob'})]);

    expect(getSession()).toBeNull();
  });

  test('does not sign out when the access token expires meanwhile', async () => {
    const {server} = await initializeServices();
    server.setHandler('put', '/me/password', async () => {
      server.setError('post', '/auth/refresh', 401, 'invalid_token');
      expireAccessToken(server);
      await api.get('/me');
      return PASSWORD_TOKENS;
    });

    await changePassword({new_password: 'topspin-lob'});

    expect(getSession().refreshToken).toBe('refresh-3');
  });
});
