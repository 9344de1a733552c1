import type {Adapters} from './adapters/Adapters';
import {registerHeadlessRefresh} from './adapters/native/backgroundFetchRefresh';
import type {AppConfig} from './config';
import {initializeApp} from './initializeApp';
import {refreshInBackground} from './services/push/backgroundRefresh';

/** A phone's entry point calls this, so that refreshes continue after the app was terminated. */
export function registerHeadlessTask(
  adapters: Adapters,
  config: AppConfig,
): void {
  registerHeadlessRefresh(async () => {
    await initializeApp(adapters, config);
    await refreshInBackground(adapters);
  });
}
