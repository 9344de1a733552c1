import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {useAdapters} from '../../adapters/AdaptersContext';
import {useSettingsStore} from '../../store/settingsStore';
import {
  type Language,
  resolveFormattingLocale,
  resolveLanguage,
} from '../../translations/locale';

// The device's locale can only change while the app is in the background.
function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useLocale(): {language: Language; formattingLocale: string} {
  const {deviceInfo} = useAdapters();
  const setting = useSettingsStore(state => state.language);
  const deviceLocale = useSyncExternalStore(subscribeToAppState, () =>
    deviceInfo.getLocale(),
  );

  return {
    language: resolveLanguage(setting, deviceLocale),
    formattingLocale: resolveFormattingLocale(setting, deviceLocale),
  };
}
