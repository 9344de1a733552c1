import {FormProvider, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../components/FormFields';
import {
  emailInputProps,
  nextFieldProps,
  passwordInputProps,
} from '../../../components/inputProps';
import {SubmitButton} from '../../../components/SubmitButton';
import {useFormSubmit} from '../../../hooks/app/useFormSubmit';
import {useRegister} from '../../../hooks/onboarding/useAuthMutations';
import {MIN_PASSWORD_LENGTH} from '../../../validation/fields';
import type {RegistrationValues} from '../../../validation/onboarding';
import {PersonFields} from './PersonFields';

export function RegistrationForm({
  form,
}: {
  form: UseFormReturn<RegistrationValues>;
}) {
  const {t} = useTranslation();
  const register = useRegister();
  const {submitForm, formError} = useFormSubmit(form, register, {
    errorFields: {email_taken: 'email'},
  });

  return (
    <FormProvider {...form}>
      <PersonFields />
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
        hint={t('onboarding.fields.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        {...passwordInputProps}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('onboarding.signIn.createAccount')}
        isLoading={register.isPending}
        error={formError}
        onPress={submitForm}
      />
    </FormProvider>
  );
}
