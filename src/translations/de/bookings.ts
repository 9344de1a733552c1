import type {bookings as english} from '../en/bookings';
import type {Translation} from '../types';

export const bookings: Translation<typeof english> = {
  apiErrors: {},
};
