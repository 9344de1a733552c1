import {
  createClub,
  createMembership,
  createUser,
  NEW_TOKENS,
} from './accountFixtures';
import {createHome} from './homeFixtures';
import {InMemoryServer} from './InMemoryServer';

/** A server that knows one club and its active member. A test adds the routes it needs. */
export function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.setResponse('get', '/health', {status: 'ok'});
  server.setResponse('get', '/clubs', {items: [createClub()]});
  server.setResponse('get', '/clubs/{club_id}', createClub());
  server.setResponse('get', '/clubs/{club_id}/membership', createMembership());
  server.setResponse('get', '/clubs/{club_id}/payments', {
    items: [],
    next_cursor: null,
  });
  server.setResponse('get', '/clubs/{club_id}/home', createHome());
  server.setResponse('get', '/me', createUser());
  server.setResponse('get', '/me/reminders', {items: []});
  server.setResponse('post', '/auth/refresh', NEW_TOKENS);
  server.setResponse('post', '/auth/logout', undefined);
  return server;
}
