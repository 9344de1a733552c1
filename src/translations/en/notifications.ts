export const notifications = {
  apiErrors: {},
};
