import type {Adapters} from './adapters/Adapters';
import type {AppConfig} from './config';
import {clearUserQueries} from './services/cache/queryClient';
import {configureHttpClient} from './services/http/httpClient';
import {configureSession, restoreSession} from './services/http/session';
import {clearPushStorage} from './services/push/pushStorage';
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
        clearPushStorage(),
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
