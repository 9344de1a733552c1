import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../components/ErrorState';
import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {FormContainer} from '../../components/ScrollContainer';
import {SkeletonList} from '../../components/Skeleton';
import {showToast} from '../../components/Toast';
import {
  useConfirmEmail,
  useRequestCode,
} from '../../hooks/onboarding/useAuthMutations';
import {useCurrentUserQuery} from '../../hooks/session/useCurrentUser';
import type {RootScreenProps} from '../../navigation/types';
import {setOnboardingStep, useSessionStore} from '../../store/sessionStore';
import {CodeForm} from './components/CodeForm';
import {StepHeader} from './components/StepHeader';

function ConfirmationForm({
  email,
  onConfirmed,
}: {
  email: string;
  onConfirmed: () => void;
}) {
  const {t} = useTranslation();
  const requestCode = useRequestCode();
  const confirmEmail = useConfirmEmail();

  const sendCode = requestCode.mutate;
  useEffect(() => sendCode(email), [email, sendCode]);

  const finishConfirmation = () => {
    showToast({title: t('onboarding.confirmEmail.confirmed')});
    onConfirmed();
  };

  return (
    <>
      <ScreenIntro
        title={t('onboarding.confirmEmail.title')}
        message={t('onboarding.confirmEmail.message', {email})}
      />
      <CodeForm
        email={email}
        requestCode={requestCode}
        verifyCode={confirmEmail}
        onVerified={finishConfirmation}
      />
    </>
  );
}

export function ConfirmEmailScreen({
  navigation,
}: RootScreenProps<'ConfirmEmail'>) {
  const {t} = useTranslation();
  const {data: user, isPending, refetch} = useCurrentUserQuery();
  const followsApplication = useSessionStore(
    state => state.onboardingStep === 'confirmEmail',
  );
  const closeScreen = followsApplication
    ? () => setOnboardingStep(null)
    : navigation.goBack;

  return (
    <Screen
      header={
        followsApplication ? (
          <StepHeader
            completedStep={t('onboarding.application.sent')}
            onSkip={closeScreen}
          />
        ) : (
          <BackHeader />
        )
      }>
      <FormContainer>
        {isPending && <SkeletonList count={1} />}
        {!isPending && !user && <ErrorState onRetry={refetch} />}
        {user && (
          <ConfirmationForm email={user.email} onConfirmed={closeScreen} />
        )}
      </FormContainer>
    </Screen>
  );
}
