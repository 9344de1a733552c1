import {createEmitter} from '../src/adapters/createEmitter';
import type {DevicePlatform} from '../src/adapters/DeviceInfo';
import type {
  PushChannel,
  PushMessage,
  PushPrefs,
} from '../src/adapters/PushChannel';

interface Registration {
  token: string;
  platform: DevicePlatform;
  prefs: PushPrefs;
}

/** A `PushChannel` without a server: it logs what is sent and lets a test emit messages. */
export class FakePush implements PushChannel {
  registration: Registration | null = null;
  readonly sentMessages: PushMessage[] = [];
  readonly acknowledgedIds: string[] = [];
  private readonly emitter = createEmitter<PushMessage>();

  /** Sends a message to a device that is not connected. */
  queueMessage(message: PushMessage): void {
    this.sentMessages.push(message);
  }

  /** Sends a message to a connected device. */
  emitMessage(message: PushMessage): void {
    this.queueMessage(message);
    this.emitter.emit(message);
  }

  async register(
    token: string,
    platform: DevicePlatform,
    prefs: PushPrefs,
  ): Promise<void> {
    this.registration = {token, platform, prefs};
  }

  async updatePrefs(prefs: PushPrefs): Promise<void> {
    if (this.registration === null) {
      throw new Error('updatePrefs was called before register');
    }
    this.registration = {...this.registration, prefs};
  }

  async unregister(): Promise<void> {
    this.registration = null;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.emitter.subscribe(listener);
  }

  async listPendingMessages(): Promise<PushMessage[]> {
    return this.sentMessages.filter(
      ({id}) => !this.acknowledgedIds.includes(id),
    );
  }

  async acknowledgeMessages(
    _token: string,
    messageIds: string[],
  ): Promise<void> {
    this.acknowledgedIds.push(...messageIds);
  }
}
