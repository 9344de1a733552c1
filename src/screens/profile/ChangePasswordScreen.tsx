import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormExit} from '../../components/FormExit';
import {FormTextField} from '../../components/FormFields';
import {BackHeader} from '../../components/Header';
import {nextFieldProps, passwordInputProps} from '../../components/inputProps';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useChangePassword} from '../../hooks/profile/useAccountMutations';
import {useCurrentUserQuery} from '../../hooks/session/useCurrentUser';
import type {CurrentUser} from '../../services/account';
import {MIN_PASSWORD_LENGTH} from '../../validation/fields';
import {
  createFirstPasswordSchema,
  createPasswordChangeSchema,
} from '../../validation/profile';

function PasswordForm({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(
      user.has_password
        ? createPasswordChangeSchema(t)
        : createFirstPasswordSchema(t),
    ),
    defaultValues: {current_password: '', new_password: ''},
  });
  const {submitForm, formError} = useFormSubmit(form, changePassword, {
    errorFields: {wrong_password: 'current_password'},
  });

  return (
    <>
      {user.has_password && (
        <FormTextField
          control={form.control}
          name="current_password"
          label={t('profile.password.current')}
          hint={t('profile.password.forgotten')}
          {...passwordInputProps}
          {...nextFieldProps}
          autoComplete="current-password"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <FormTextField
        control={form.control}
        name="new_password"
        label={t('onboarding.newPassword.label')}
        hint={t('onboarding.fields.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        {...passwordInputProps}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('onboarding.newPassword.save')}
        isLoading={changePassword.isPending}
        error={formError}
        onPress={submitForm}
      />
      <Text tone="secondary" className="text-center">
        {t('onboarding.newPassword.message')}
      </Text>
      <FormExit
        isDirty={form.formState.isDirty}
        isSaved={changePassword.isSuccess}
        savedMessage={t('onboarding.newPassword.saved')}
      />
    </>
  );
}

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const userQuery = useCurrentUserQuery();

  return (
    <Screen header={<BackHeader title={t('onboarding.fields.password')} />}>
      {userQuery.data ? (
        <FormContainer>
          <PasswordForm user={userQuery.data} />
        </FormContainer>
      ) : (
        <QueryFallback query={userQuery} />
      )}
    </Screen>
  );
}
