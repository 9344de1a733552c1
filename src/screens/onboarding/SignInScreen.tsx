import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DiscardGuard} from '../../components/DiscardGuard';
import {BackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {FormContainer} from '../../components/ScrollContainer';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useClubQuery} from '../../hooks/session/useClub';
import type {RootScreenProps} from '../../navigation/types';
import {
  createRegistrationSchema,
  createSignInSchema,
} from '../../validation/onboarding';
import {ClubHeading} from './components/ClubHeading';
import {LegalLinks} from './components/LegalLinks';
import {RegistrationForm} from './components/RegistrationForm';
import {SignInForm} from './components/SignInForm';

type Mode = 'signIn' | 'register';

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {data: club} = useClubQuery();
  const [mode, setMode] = useState<Mode>('signIn');

  // Both forms live here, so that switching between them keeps what was typed.
  const signInForm = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: {email: '', password: ''},
  });
  const registrationForm = useForm({
    resolver: zodResolver(createRegistrationSchema(t)),
    defaultValues: {
      first_name: '',
      last_name: '',
      date_of_birth: '',
      email: '',
      password: '',
    },
  });

  const changeMode = (nextMode: Mode) => {
    if (mode === 'signIn') {
      registrationForm.setValue('email', signInForm.getValues('email'));
    } else {
      signInForm.setValue('email', registrationForm.getValues('email'));
    }
    signInForm.clearErrors();
    registrationForm.clearErrors();
    setMode(nextMode);
  };

  return (
    <Screen
      header={<BackHeader onBack={() => navigation.popTo('ClubPicker')} />}>
      <FormContainer>
        <ClubHeading />
        {club?.active === false && (
          <Notice tone="warning" message={t('apiErrors.club_inactive')} />
        )}
        <SegmentedControl
          options={[
            {value: 'signIn', label: t('onboarding.signIn.signIn')},
            {value: 'register', label: t('onboarding.signIn.register')},
          ]}
          value={mode}
          onChange={changeMode}
        />
        {mode === 'signIn' ? (
          <SignInForm form={signInForm} />
        ) : (
          <RegistrationForm form={registrationForm} />
        )}
        <LegalLinks />
      </FormContainer>
      <DiscardGuard
        isDirty={registrationForm.formState.isDirty && mode === 'register'}
      />
    </Screen>
  );
}
