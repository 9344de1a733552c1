export const onboarding = {
  apiErrors: {},
};
