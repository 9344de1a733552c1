import {sendAuthorizedRequest} from './authorization';
import {createApi} from './createApi';

export const api = createApi(sendAuthorizedRequest);
