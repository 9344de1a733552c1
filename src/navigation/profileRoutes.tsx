export type ProfileParamList = {
  MembershipCard: undefined;
  PersonalData: undefined;
  ChangePassword: undefined;
  Membership: undefined;
  Family: undefined;
  DependantForm: {personId?: string} | undefined;
  Appearance: undefined;
  AcceptInvitation: undefined;
  DeleteAccount: undefined;
};

/** Screens that need a membership in the selected club. */
export const profileRoutes = <></>;

/** Screens for every signed-in user, also without a membership or in a deactivated club. */
export const accountRoutes = <></>;
