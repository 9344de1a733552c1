import {AcceptInvitationScreen} from '../screens/family/AcceptInvitationScreen';
import {DependantFormScreen} from '../screens/family/DependantFormScreen';
import {DependantScreen} from '../screens/family/DependantScreen';
import {FamilyScreen} from '../screens/family/FamilyScreen';
import {InviteDependantScreen} from '../screens/family/InviteDependantScreen';
import {ChangeRequestScreen} from '../screens/membership/ChangeRequestScreen';
import {MembershipCardScreen} from '../screens/membership/MembershipCardScreen';
import {MembershipScreen} from '../screens/membership/MembershipScreen';
import {AppearanceScreen} from '../screens/profile/AppearanceScreen';
import {ChangePasswordScreen} from '../screens/profile/ChangePasswordScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {PersonalDataScreen} from '../screens/profile/PersonalDataScreen';
import {Stack} from './Stack';

/** `personId` selects a dependant. Without it, the screen is about the account holder. */
type FamilyMemberParams = {personId?: string} | undefined;

export type ProfileParamList = {
  MembershipCard: FamilyMemberParams;
  Membership: FamilyMemberParams;
  ChangeRequest: FamilyMemberParams;
  PersonalData: undefined;
  ChangePassword: undefined;
  Family: undefined;
  Dependant: {personId: string};
  DependantForm: {personId: string} | undefined;
  InviteDependant: {personId: string};
  Appearance: undefined;
  AcceptInvitation: undefined;
  DeleteAccount: undefined;
};

/** Screens that need a membership in the selected club. */
export const profileRoutes = (
  <>
    <Stack.Screen
      name="MembershipCard"
      component={MembershipCardScreen}
      // iOS 26 would take a swipe to the previous card as "back".
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="Membership" component={MembershipScreen} />
    <Stack.Screen name="ChangeRequest" component={ChangeRequestScreen} />
    <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="Dependant" component={DependantScreen} />
    <Stack.Screen name="DependantForm" component={DependantFormScreen} />
    <Stack.Screen name="InviteDependant" component={InviteDependantScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
  </>
);

/** Screens for every signed-in user, also without a membership or in a deactivated club. */
export const accountRoutes = (
  <>
    <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
