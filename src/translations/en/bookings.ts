export const bookings = {
  apiErrors: {},
};
