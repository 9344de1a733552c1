import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {RadioGroup} from '../../components/RadioGroup';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {Text} from '../../components/Text';
import {
  setAppearance,
  setLanguage,
  useSettingsStore,
} from '../../store/settingsStore';

export function AppearanceScreen() {
  const {t} = useTranslation();
  const {appearance, language} = useSettingsStore();

  return (
    <Screen header={<BackHeader title={t('profile.appearance.title')} />}>
      <ScrollContainer>
        <RadioGroup
          title={t('profile.appearance.theme')}
          options={[
            {
              value: 'system',
              icon: 'mobile',
              title: t('profile.appearance.systemTheme'),
            },
            {value: 'light', icon: 'sun', title: t('profile.appearance.light')},
            {value: 'dark', icon: 'moon', title: t('profile.appearance.dark')},
          ]}
          value={appearance}
          onChange={setAppearance}
        />
        <RadioGroup
          title={t('profile.appearance.language')}
          options={[
            {value: 'system', title: t('profile.appearance.systemLanguage')},
            // Untranslated, so that a member finds their language in any other.
            {value: 'en', title: 'English'},
            {value: 'de', title: 'Deutsch'},
          ]}
          value={language}
          onChange={setLanguage}
        />
        <Text tone="secondary">{t('profile.appearance.languageHint')}</Text>
      </ScrollContainer>
    </Screen>
  );
}
