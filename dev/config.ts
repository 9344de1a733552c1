import type {AppConfig} from '../src/config';

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    privacyPolicyUrl: 'https://example.org/privacy',
    imprintUrl: 'https://example.org/imprint',
  };
}
