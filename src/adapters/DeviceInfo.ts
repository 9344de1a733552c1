export type DevicePlatform = 'ios' | 'android';

export interface DeviceInfo {
  platform: DevicePlatform;
  /** The version with its build number, so it differs between any two releases. */
  appVersion: string;
  /** The preferred locale as a BCP 47 tag, for example `de-DE`. */
  getLocale(): string;
}
