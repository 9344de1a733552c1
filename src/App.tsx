import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';

import type {Adapters} from './adapters/Adapters';
import {AdaptersProvider} from './adapters/AdaptersContext';
import {ScreenBannerContext} from './components/Screen';
import type {AppConfig} from './config';
import {ConfigContext} from './hooks/app/useConfig';
import {useConnectionMonitor} from './hooks/connection/useConnectionMonitor';
import {initializeApp} from './initializeApp';
import {RootNavigator} from './navigation/RootNavigator';
import {queryClient} from './services/cache/queryClient';
import {persistOptions} from './services/cache/queryPersistence';
import {ConnectionBanner} from './shell/ConnectionBanner';
import {ErrorBoundary} from './shell/ErrorBoundary';
import {UiProviders} from './shell/UiProviders';
import {UserLocaleSync} from './shell/UserLocaleSync';
import {useSessionStore} from './store/sessionStore';

interface AppProps {
  adapters: Adapters;
  config: AppConfig;
}

const connectionBanner = <ConnectionBanner />;

function AppContent() {
  const isRestoringCache = useIsRestoring();
  const isSignedIn = useSessionStore(state => state.session !== null);
  useConnectionMonitor();

  if (isRestoringCache) {
    return null;
  }
  return (
    <ScreenBannerContext value={connectionBanner}>
      <RootNavigator />
      {isSignedIn && <UserLocaleSync />}
    </ScreenBannerContext>
  );
}

/** The splash screen covers the app until the stores and the cache are restored. */
export function App({adapters, config}: AppProps) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(adapters, config).finally(() => setIsInitialized(true));
  }, [adapters, config]);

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
