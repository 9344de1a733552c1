import type {AxiosAdapter} from 'axios';

export interface AppConfig {
  apiUrl: string;
  privacyPolicyUrl: string;
  imprintUrl: string;
  /** The transport for API requests. Defaults to the network. */
  httpAdapter?: AxiosAdapter;
}
