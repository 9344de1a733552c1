export type OnboardingParamList = {
  Application: undefined;
  ConfirmEmail: undefined;
  SwitchClub: undefined;
};
