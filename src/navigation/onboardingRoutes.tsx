import type {CodePurpose} from '../hooks/onboarding/useAuthMutations';
import {ApplicationScreen} from '../screens/onboarding/ApplicationScreen';
import {ClubDeactivatedScreen} from '../screens/onboarding/ClubDeactivatedScreen';
import {ClubPickerScreen} from '../screens/onboarding/ClubPickerScreen';
import {CompleteProfileScreen} from '../screens/onboarding/CompleteProfileScreen';
import {ConfirmEmailScreen} from '../screens/onboarding/ConfirmEmailScreen';
import {EmailCodeScreen} from '../screens/onboarding/EmailCodeScreen';
import {LoadingScreen} from '../screens/onboarding/LoadingScreen';
import {NewPasswordScreen} from '../screens/onboarding/NewPasswordScreen';
import {SignInScreen} from '../screens/onboarding/SignInScreen';
import {SwitchClubScreen} from '../screens/onboarding/SwitchClubScreen';
import {Stack} from './Stack';

export type OnboardingParamList = {
  ClubPicker: undefined;
  SignIn: undefined;
  EmailCode: {email: string; purpose: CodePurpose};
  CompleteProfile: {registrationToken: string};
  NewPassword: undefined;
  Loading: undefined;
  ClubDeactivated: undefined;
  Application: undefined;
  ConfirmEmail: undefined;
  SwitchClub: undefined;
};

/** RootNavigator combines these differently for each gate. */
export const onboardingRoutes = {
  clubPicker: (
    <Stack.Screen
      name="ClubPicker"
      component={ClubPickerScreen}
      options={{animationTypeForReplace: 'pop'}}
    />
  ),
  signIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />
    </>
  ),
  newPassword: (
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  ),
  loading: (
    <Stack.Screen
      name="Loading"
      component={LoadingScreen}
      options={{animation: 'fade'}}
    />
  ),
  clubDeactivated: (
    <Stack.Screen name="ClubDeactivated" component={ClubDeactivatedScreen} />
  ),
  application: (
    <Stack.Screen name="Application" component={ApplicationScreen} />
  ),
  confirmEmail: (
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  ),
  switchClub: <Stack.Screen name="SwitchClub" component={SwitchClubScreen} />,
};
