import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {AppearanceSetting} from '../theme/ThemeProvider';
import type {LanguageSetting} from '../translations/locale';

interface SettingsState {
  appearance: AppearanceSetting;
  language: LanguageSetting;
}

export const useSettingsStore = create(
  persist<SettingsState>(() => ({appearance: 'system', language: 'system'}), {
    name: 'pennant.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance: AppearanceSetting): void {
  useSettingsStore.setState({appearance});
}

export function setLanguage(language: LanguageSetting): void {
  useSettingsStore.setState({language});
}
