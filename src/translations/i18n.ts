import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {de} from './de';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: {de: {translation: de}, en: {translation: en}},
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: {escapeValue: false},
});
