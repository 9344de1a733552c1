import AsyncStorage from '@react-native-async-storage/async-storage';

import {initializeApp} from '../../src/initializeApp';
import {saveSession} from '../../src/services/http/session';
import {createInMemoryAdapters} from '../adapters/memory/createInMemoryAdapters';
import {SESSION} from '../api/accountFixtures';
import {createServer} from '../api/createServer';
import {createDevConfig} from '../config';

/** Prepares the services for a test that renders nothing: empty storage and a signed-in user. */
export async function initializeServices() {
  const server = createServer();
  const adapters = createInMemoryAdapters();
  await AsyncStorage.clear();
  await initializeApp(adapters, {
    ...createDevConfig('https://api.example.org'),
    httpAdapter: server.adapter,
  });
  await saveSession(SESSION);
  return {server, adapters};
}
