import type {Adapters} from './adapters/Adapters';
import type {AppConfig} from './config';
import {configureHttpClient} from './services/httpClient';
import {clearUserQueries} from './services/queryClient';
import {configureSession, restoreSession} from './services/session';
import {useClubStore} from './store/clubStore';
import {useSettingsStore} from './store/settingsStore';
import {i18n} from './translations/i18n';
import {resolveLanguage} from './translations/locale';

/** Configures the services and restores the stores. A headless task calls it without `App`. */
export async function initializeApp(
  adapters: Adapters,
  config: AppConfig,
): Promise<void> {
  configureHttpClient(config.apiUrl, config.httpAdapter);
  configureSession({
    credentialStore: adapters.credentialStore,
    clearUserData: () =>
      Promise.allSettled([
        clearUserQueries(),
        adapters.fileStore.clear(),
        adapters.localNotifications.cancelAll(),
      ]),
  });

  await Promise.all([
    useClubStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
    restoreSession(),
  ]);

  await i18n.changeLanguage(
    resolveLanguage(
      useSettingsStore.getState().language,
      adapters.deviceInfo.getLocale(),
    ),
  );
}
