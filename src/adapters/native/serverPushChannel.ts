import {
  acknowledgeMessages,
  deleteDevice,
  listPendingMessages,
  saveDevice,
} from '../../services/notifications';
import {subscribeToPushMessages} from '../../services/push/liveConnection';
import type {DevicePlatform} from '../DeviceInfo';
import type {PushChannel} from '../PushChannel';

/** Delivery through the API's own message queue and WebSocket, without APNs or Firebase. */
export function createServerPushChannel(): PushChannel {
  let device: {token: string; platform: DevicePlatform} | null = null;

  return {
    async register(token, platform, prefs) {
      device = {token, platform};
      await saveDevice(token, platform, prefs);
    },

    async updatePrefs(prefs) {
      if (device === null) {
        throw new Error('updatePrefs was called before register');
      }
      await saveDevice(device.token, device.platform, prefs);
    },

    async unregister() {
      if (device !== null) {
        await deleteDevice(device.token);
        device = null;
      }
    },

    onMessage: subscribeToPushMessages,
    listPendingMessages,
    acknowledgeMessages,
  };
}
