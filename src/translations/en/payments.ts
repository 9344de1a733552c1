export const payments = {
  apiErrors: {},
};
