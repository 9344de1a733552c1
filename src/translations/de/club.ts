import type {club as english} from '../en/club';
import type {Translation} from '../types';

export const club: Translation<typeof english> = {
  apiErrors: {},
};
