import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {FormContainer} from '../../components/ScrollContainer';
import {
  useRequestCode,
  useSignInWithCode,
} from '../../hooks/onboarding/useAuthMutations';
import type {RootScreenProps} from '../../navigation/types';
import {CodeForm} from './components/CodeForm';

export function EmailCodeScreen({
  navigation,
  route,
}: RootScreenProps<'EmailCode'>) {
  const {email, purpose} = route.params;
  const {t} = useTranslation();
  const requestCode = useRequestCode();
  const signInWithCode = useSignInWithCode(email, purpose);

  const continueRegistration = (registrationToken: string | null) => {
    if (registrationToken !== null) {
      navigation.replace('CompleteProfile', {registrationToken});
    }
  };

  return (
    <Screen header={<BackHeader />}>
      <FormContainer>
        <ScreenIntro
          title={t('onboarding.code.title')}
          message={t(`onboarding.code.${purpose}`, {email})}
        />
        <CodeForm
          email={email}
          requestCode={requestCode}
          verifyCode={signInWithCode}
          onVerified={continueRegistration}
        />
      </FormContainer>
    </Screen>
  );
}
