export const club = {
  apiErrors: {},
};
