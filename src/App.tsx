import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';

import type {Adapters} from './adapters/Adapters';
import {AdaptersProvider} from './adapters/AdaptersContext';
import {ScreenBannersContext} from './components/Screen';
import type {AppConfig} from './config';
import {ConfigContext} from './hooks/app/useConfig';
import {useConnectionMonitor} from './hooks/connection/useConnectionMonitor';
import {initializeApp} from './initializeApp';
import {
  subscribeToDeepLinks,
  subscribeToNotificationPresses,
} from './navigation/incomingLinks';
import {RootNavigator} from './navigation/RootNavigator';
import {queryClient} from './services/cache/queryClient';
import {persistOptions} from './services/cache/queryPersistence';
import {ConnectionBanner} from './shell/ConnectionBanner';
import {ErrorBoundary} from './shell/ErrorBoundary';
import {PushBanner} from './shell/PushBanner';
import {UiProviders} from './shell/UiProviders';
import {UserLocaleSync} from './shell/UserLocaleSync';
import {useSessionStore} from './store/sessionStore';

interface AppProps {
  adapters: Adapters;
  config: AppConfig;
}

const screenBanners = {
  aboveHeader: <ConnectionBanner />,
  belowHeader: <PushBanner />,
};

function AppContent() {
  const isRestoringCache = useIsRestoring();
  const isSignedIn = useSessionStore(state => state.session !== null);
  useConnectionMonitor();

  if (isRestoringCache) {
    return null;
  }
  return (
    <ScreenBannersContext value={screenBanners}>
      <RootNavigator />
      {isSignedIn && <UserLocaleSync />}
    </ScreenBannersContext>
  );
}

/** The splash screen covers the app until the stores and the cache are restored. */
export function App({adapters, config}: AppProps) {
  const [isInitialized, setIsInitialized] = useState(false);

  // Above the error boundary, so that a reload does not open the launch link again.
  useEffect(subscribeToDeepLinks, []);

  useEffect(() => {
    void initializeApp(adapters, config).finally(() => setIsInitialized(true));
  }, [adapters, config]);

  useEffect(() => {
    // A notification selects its club, which restoring the club store would overwrite.
    if (!isInitialized) {
      return undefined;
    }
    return subscribeToNotificationPresses(adapters.localNotifications);
  }, [adapters, isInitialized]);

  if (!isInitialized) {
    return null;
  }
  return (
    <AdaptersProvider adapters={adapters}>
      <ConfigContext value={config}>
        <PersistQueryClientProvider
          client={queryClient}
          // Another release may have stored responses of other shapes.
          persistOptions={{
            ...persistOptions,
            buster: adapters.deviceInfo.appVersion,
          }}>
          <UiProviders>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </UiProviders>
        </PersistQueryClientProvider>
      </ConfigContext>
    </AdaptersProvider>
  );
}
