import type {DevicePlatform} from './DeviceInfo';

export type PushKind = 'booking' | 'event' | 'news';

/** The item that a notification opens. */
export interface PushTarget {
  kind: PushKind;
  /** The booking, event or post; for a slot alert, the resource. */
  refId: string;
  clubId: string;
  /** Set only for a slot alert. */
  slotStart?: string;
}

export interface PushMessage extends PushTarget {
  id: string;
  title: string;
  body: string;
}

export interface PushPrefs {
  bookings: boolean;
  events: boolean;
  news: boolean;
}

export interface PushChannel {
  register(
    token: string,
    platform: DevicePlatform,
    prefs: PushPrefs,
  ): Promise<void>;
  updatePrefs(prefs: PushPrefs): Promise<void>;
  unregister(): Promise<void>;
  /** A message is delivered again until it is acknowledged. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  listPendingMessages(token: string): Promise<PushMessage[]>;
  acknowledgeMessages(token: string, messageIds: string[]): Promise<void>;
}
