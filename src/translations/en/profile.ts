export const profile = {
  apiErrors: {},
};
