import AsyncStorage from '@react-native-async-storage/async-storage';
import {CommonActions} from '@react-navigation/native';
import {dehydrate} from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  render,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {App} from '../../src/App';
import {clearPendingLink} from '../../src/navigation/incomingLinks';
import {navigationRef} from '../../src/navigation/navigationRef';
import {queryClient} from '../../src/services/cache/queryClient';
import {persistOptions} from '../../src/services/cache/queryPersistence';
import {useClubStore} from '../../src/store/clubStore';
import {useConnectionStore} from '../../src/store/connectionStore';
import {type Session, useSessionStore} from '../../src/store/sessionStore';
import {useSettingsStore} from '../../src/store/settingsStore';
import {
  createInMemoryAdapters,
  type InMemoryAdapters,
} from '../adapters/memory/createInMemoryAdapters';
import {CLUB_ID, SESSION} from '../api/accountFixtures';
import {createServer} from '../api/createServer';
import type {InMemoryServer} from '../api/InMemoryServer';
import {createDevConfig} from '../config';
import {createClubItem, createSessionItem} from './storedState';

interface Route {
  name: string;
  params?: object;
}

interface RenderOptions {
  server?: InMemoryServer;
  adapters?: InMemoryAdapters;
  /** A stack screen or a tab to open once the app has started. */
  route?: Route;
  /** Null for a first launch. */
  clubId?: string | null;
  /** Null for a signed-out user. */
  session?: Session | null;
}

const TAB_NAMES = ['Home', 'Bookings', 'News', 'Club', 'Profile'];

async function stopApp(): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  clearPendingLink();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
}

afterEach(async () => {
  await stopApp();
  useClubStore.setState(useClubStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await persistOptions.persister.removeClient();
  await AsyncStorage.clear();
});

function openRoute({name, params}: Route): void {
  const action = TAB_NAMES.includes(name)
    ? CommonActions.navigate('Tabs', {screen: name, params})
    : CommonActions.navigate(name, params);
  navigationRef.dispatch(action);
}

async function startApp(
  server: InMemoryServer,
  adapters: InMemoryAdapters,
  route?: Route,
): Promise<void> {
  const config = {
    ...createDevConfig('https://api.example.org'),
    httpAdapter: server.adapter,
  };
  render(<App adapters={adapters} config={config} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  if (route !== undefined) {
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()?.name).not.toBe('Loading'),
    );
    await act(async () => openRoute(route));
  }
}

/** Renders the whole app on stand-ins, by default signed in as an active member. */
export async function renderApp({
  server = createServer(),
  adapters = createInMemoryAdapters(),
  route,
  clubId = CLUB_ID,
  session = SESSION,
}: RenderOptions = {}) {
  if (clubId !== null) {
    const {name, value} = createClubItem(clubId);
    await AsyncStorage.setItem(name, value);
  }
  if (session !== null) {
    const {name, value} = createSessionItem(session);
    await adapters.credentialStore.setItem(name, value);
  }
  await startApp(server, adapters, route);

  /** A cold start that keeps only what the app has stored. */
  async function restartApp(): Promise<void> {
    await waitFor(async () => {
      const storedCache = await persistOptions.persister.restoreClient();
      const {queries} = dehydrate(queryClient, persistOptions.dehydrateOptions);
      expect(storedCache?.clientState.queries ?? []).toHaveLength(
        queries.length,
      );
    });
    await stopApp();
    await startApp(server, adapters, route);
  }

  return {server, adapters, user: userEvent.setup(), restartApp};
}
