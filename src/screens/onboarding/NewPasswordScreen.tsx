import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../components/FormFields';
import {passwordInputProps} from '../../components/inputProps';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/Toast';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useResetPassword} from '../../hooks/onboarding/useAuthMutations';
import {setOnboardingStep} from '../../store/sessionStore';
import {MIN_PASSWORD_LENGTH} from '../../validation/fields';
import {createNewPasswordSchema} from '../../validation/onboarding';
import {StepHeader} from './components/StepHeader';

export function NewPasswordScreen() {
  const {t} = useTranslation();
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: zodResolver(createNewPasswordSchema(t)),
    defaultValues: {password: ''},
  });
  const {submitForm, formError} = useFormSubmit(form, resetPassword, {
    onSuccess: () => {
      showToast({title: t('onboarding.newPassword.saved')});
      setOnboardingStep(null);
    },
  });

  return (
    <Screen
      header={
        <StepHeader
          completedStep={t('onboarding.newPassword.signedIn')}
          onSkip={() => setOnboardingStep(null)}
        />
      }>
      <FormContainer>
        <ScreenIntro
          title={t('onboarding.newPassword.title')}
          message={t('onboarding.newPassword.message')}
        />
        <FormTextField
          autoFocus
          control={form.control}
          name="password"
          label={t('onboarding.newPassword.label')}
          hint={t('onboarding.fields.passwordHint', {
            count: MIN_PASSWORD_LENGTH,
          })}
          {...passwordInputProps}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
        <SubmitButton
          label={t('onboarding.newPassword.save')}
          isLoading={resetPassword.isPending}
          error={formError}
          onPress={submitForm}
        />
      </FormContainer>
    </Screen>
  );
}
