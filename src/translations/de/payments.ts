import type {payments as english} from '../en/payments';
import type {Translation} from '../types';

export const payments: Translation<typeof english> = {
  apiErrors: {},
};
