import type {formats as english} from '../en/formats';
import type {Translation} from '../types';

export const formats: Translation<typeof english> = {};
