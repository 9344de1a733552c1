import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextLink} from '../../../components/TextLink';
import {useOpenLink} from '../../../components/useOpenLink';
import {useConfig} from '../../../hooks/app/useConfig';

export function LegalLinks() {
  const {t} = useTranslation();
  const {privacyPolicyUrl, imprintUrl} = useConfig();
  const openLink = useOpenLink();

  return (
    <View className="mt-auto flex-row flex-wrap justify-center gap-x-6">
      <TextLink
        label={t('onboarding.legal.privacyPolicy')}
        onPress={() => openLink(privacyPolicyUrl)}
      />
      <TextLink
        label={t('onboarding.legal.imprint')}
        onPress={() => openLink(imprintUrl)}
      />
    </View>
  );
}
