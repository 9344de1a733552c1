import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {
  emailInputProps,
  nextFieldProps,
  passwordInputProps,
} from '../../../components/inputProps';
import {SubmitButton} from '../../../components/SubmitButton';
import {useFormSubmit} from '../../../hooks/app/useFormSubmit';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {
  type CodePurpose,
  useRequestCode,
  useSignIn,
} from '../../../hooks/onboarding/useAuthMutations';
import type {SignInValues} from '../../../validation/onboarding';

export function SignInForm({form}: {form: UseFormReturn<SignInValues>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [codePurpose, setCodePurpose] = useState<CodePurpose>();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const {submitForm, formError} = useFormSubmit(form, signIn, {
    errorFields: {invalid_credentials: 'password'},
  });

  const signInWithPassword = () => {
    requestCode.reset();
    submitForm();
  };

  const sendCode = async (purpose: CodePurpose) => {
    signIn.reset();
    form.clearErrors();
    if (await form.trigger('email', {shouldFocus: true})) {
      const email = form.getValues('email').trim();
      setCodePurpose(purpose);
      requestCode.mutate(email, {
        onSuccess: () => navigation.navigate('EmailCode', {email, purpose}),
      });
    }
  };

  const getCodeButtonProps = (purpose: CodePurpose) => ({
    isLoading: requestCode.isPending && codePurpose === purpose,
    disabled: isOffline || signIn.isPending || requestCode.isPending,
    onPress: () => sendCode(purpose),
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('onboarding.fields.email')}
        {...emailInputProps}
        {...nextFieldProps}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('onboarding.fields.password')}
        {...passwordInputProps}
        autoComplete="current-password"
        onSubmitEditing={signInWithPassword}
      />
      <SubmitButton
        label={t('onboarding.signIn.signIn')}
        isLoading={signIn.isPending}
        error={formError ?? requestCode.error}
        onPress={signInWithPassword}
      />
      <Button
        variant="secondary"
        label={t('onboarding.signIn.sendCode')}
        {...getCodeButtonProps('signIn')}
      />
      <Button
        variant="text"
        size="small"
        label={t('onboarding.signIn.forgotPassword')}
        {...getCodeButtonProps('resetPassword')}
      />
    </>
  );
}
