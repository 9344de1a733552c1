import type {components as english} from '../en/components';
import type {Translation} from '../types';

export const components: Translation<typeof english> = {};
