export const news = {
  apiErrors: {},
};
