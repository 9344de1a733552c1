import {type PropsWithChildren, useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from '../components/Toast';
import {LocaleContext} from '../formatters/useFormatters';
import {useLocale} from '../hooks/app/useLocale';
import {useSettingsStore} from '../store/settingsStore';
import {ThemeProvider} from '../theme/ThemeProvider';
import {i18n} from '../translations/i18n';

export function UiProviders({children}: PropsWithChildren) {
  const appearance = useSettingsStore(state => state.appearance);
  const {language, formattingLocale} = useLocale();

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LocaleContext value={formattingLocale}>
            <ThemeProvider appearance={appearance}>
              {children}
              <ToastHost />
            </ThemeProvider>
          </LocaleContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
