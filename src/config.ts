import type {AxiosAdapter} from 'axios';

export interface AppConfig {
  apiUrl: string;
  privacyPolicyUrl: string;
  imprintUrl: string;
  /** The transport for API requests. Defaults to the network. */
  httpAdapter?: AxiosAdapter;
}

export function requireHttpsUrl(name: string, url: string): string {
  if (!/^https:\/\/[^\s/]+\S*$/.test(url)) {
    throw new Error(`${name}=${url} is not an https:// URL`);
  }
  return url;
}
