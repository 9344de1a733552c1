import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DiscardGuard} from '../../components/DiscardGuard';
import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useCompleteRegistration} from '../../hooks/onboarding/useAuthMutations';
import type {RootScreenProps} from '../../navigation/types';
import {createPersonSchema} from '../../validation/onboarding';
import {LegalLinks} from './components/LegalLinks';
import {PersonFields} from './components/PersonFields';

export function CompleteProfileScreen({
  route,
}: RootScreenProps<'CompleteProfile'>) {
  const {t} = useTranslation();
  const completeRegistration = useCompleteRegistration(
    route.params.registrationToken,
  );
  const form = useForm({
    resolver: zodResolver(createPersonSchema(t)),
    defaultValues: {first_name: '', last_name: '', date_of_birth: ''},
  });
  const {submitForm, formError} = useFormSubmit(form, completeRegistration);

  return (
    <Screen header={<BackHeader />}>
      <FormContainer>
        <ScreenIntro
          title={t('onboarding.completeProfile.title')}
          message={t('onboarding.completeProfile.message')}
        />
        <FormProvider {...form}>
          <PersonFields />
        </FormProvider>
        <SubmitButton
          label={t('onboarding.signIn.createAccount')}
          isLoading={completeRegistration.isPending}
          error={formError}
          onPress={submitForm}
        />
        <LegalLinks />
      </FormContainer>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
