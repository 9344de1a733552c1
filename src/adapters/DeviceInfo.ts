export type DevicePlatform = 'ios' | 'android';

export interface DeviceInfo {
  platform: DevicePlatform;
  /** The preferred locale as a BCP 47 tag, for example `de-DE`. */
  getLocale(): string;
}
