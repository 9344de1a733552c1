import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  changePassword,
  confirmEmail,
  registerWithCode,
  registerWithPassword,
  requestCode,
  signInWithPassword,
  verifyCode,
} from '../../services/auth';
import {startSession} from '../../services/http/authorization';
import {setOnboardingStep} from '../../store/sessionStore';
import type {
  PersonValues,
  RegistrationValues,
} from '../../validation/onboarding';
import {useLocale} from '../app/useLocale';
import {useUserId} from '../session/useClubScope';

export type CodePurpose = 'signIn' | 'resetPassword';

function useInvalidateUserQueries(): () => void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return () => {
    void queryClient.invalidateQueries({queryKey: [userId]});
  };
}

export function useSignIn() {
  return useMutation({mutationFn: signInWithPassword});
}

export function useRegister() {
  const {language} = useLocale();
  return useMutation({
    mutationFn: (values: RegistrationValues) =>
      registerWithPassword({...values, locale: language}),
  });
}

export function useRequestCode() {
  const {language} = useLocale();
  return useMutation({
    mutationFn: (email: string) => requestCode({email, locale: language}),
  });
}

/** Resolves with null once signed in, or with a registration token for an unknown address. */
export function useSignInWithCode(email: string, purpose: CodePurpose) {
  return useMutation({
    mutationFn: async (code: string) => {
      const response = await verifyCode({email, code});
      if ('registration_token' in response) {
        return response.registration_token;
      }
      setOnboardingStep(purpose === 'resetPassword' ? 'newPassword' : null);
      await startSession(response);
      return null;
    },
  });
}

export function useCompleteRegistration(registrationToken: string) {
  const {language} = useLocale();
  return useMutation({
    mutationFn: (values: PersonValues) =>
      registerWithCode({
        ...values,
        registration_token: registrationToken,
        locale: language,
      }),
  });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: ({password}: {password: string}) =>
      changePassword({new_password: password}),
    onSuccess: useInvalidateUserQueries(),
  });
}

export function useConfirmEmail() {
  return useMutation({
    mutationFn: confirmEmail,
    onSuccess: useInvalidateUserQueries(),
  });
}
