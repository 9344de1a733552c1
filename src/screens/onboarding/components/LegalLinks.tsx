import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import {TextLink} from '../../../components/TextLink';
import {useConfig} from '../../../hooks/app/useConfig';

export function LegalLinks() {
  const {t} = useTranslation();
  const {privacyPolicyUrl, imprintUrl} = useConfig();

  return (
    <View className="mt-auto flex-row flex-wrap justify-center gap-x-6">
      <TextLink
        label={t('onboarding.legal.privacyPolicy')}
        onPress={() => Linking.openURL(privacyPolicyUrl)}
      />
      <TextLink
        label={t('onboarding.legal.imprint')}
        onPress={() => Linking.openURL(imprintUrl)}
      />
    </View>
  );
}
