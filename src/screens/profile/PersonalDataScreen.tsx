import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormExit} from '../../components/FormExit';
import {FormTextField} from '../../components/FormFields';
import {BackHeader, SectionHeader} from '../../components/Header';
import {nextFieldProps} from '../../components/inputProps';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {TextField} from '../../components/TextField';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useSavePersonalData} from '../../hooks/profile/useAccountMutations';
import {useCurrentUserQuery} from '../../hooks/session/useCurrentUser';
import type {CurrentUser} from '../../services/account';
import {createPersonalDataSchema} from '../../validation/profile';
import {PersonFields} from '../onboarding/components/PersonFields';
import {ConfirmEmailNotice} from './components/ConfirmEmailNotice';

function PersonalDataForm({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const savePersonalData = useSavePersonalData();
  const form = useForm({
    resolver: zodResolver(createPersonalDataSchema(t)),
    mode: 'onTouched',
    values: {
      first_name: user.first_name,
      last_name: user.last_name,
      date_of_birth: user.date_of_birth,
      phone: user.phone ?? '',
      street: user.street ?? '',
      postcode: user.postcode ?? '',
      town: user.town ?? '',
    },
    // A refetch replaces cached values, but never what the member has typed.
    resetOptions: {keepDirtyValues: true},
  });
  const {control, setFocus} = form;
  const {submitForm, formError} = useFormSubmit(form, savePersonalData);

  return (
    <FormProvider {...form}>
      <PersonFields />
      <TextField
        readOnly
        icon="mail"
        label={t('onboarding.fields.email')}
        hint={t('profile.personalData.emailHint')}
        value={user.email}
      />
      <ConfirmEmailNotice />
      <SectionHeader title={t('profile.personalData.contact')} />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.personalData.phone')}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
        {...nextFieldProps}
        onSubmitEditing={() => setFocus('street')}
      />
      <FormTextField
        control={control}
        name="street"
        label={t('profile.personalData.street')}
        autoComplete="address-line1"
        autoCapitalize="words"
        {...nextFieldProps}
        onSubmitEditing={() => setFocus('postcode')}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t('profile.personalData.postcode')}
        autoComplete="postal-code"
        autoCapitalize="characters"
        {...nextFieldProps}
        onSubmitEditing={() => setFocus('town')}
      />
      <FormTextField
        control={control}
        name="town"
        label={t('profile.personalData.town')}
        textContentType="addressCity"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('profile.save')}
        isLoading={savePersonalData.isPending}
        error={formError}
        onPress={submitForm}
      />
      <FormExit
        isDirty={Object.keys(form.formState.dirtyFields).length > 0}
        isSaved={savePersonalData.isSuccess}
        savedMessage={t('profile.saved')}
      />
    </FormProvider>
  );
}

export function PersonalDataScreen() {
  const {t} = useTranslation();
  const userQuery = useCurrentUserQuery();

  return (
    <Screen header={<BackHeader title={t('profile.personalData.title')} />}>
      {userQuery.data ? (
        <FormContainer>
          <PersonalDataForm user={userQuery.data} />
        </FormContainer>
      ) : (
        <QueryFallback query={userQuery} />
      )}
    </Screen>
  );
}
