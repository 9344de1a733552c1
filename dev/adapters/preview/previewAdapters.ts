import type {Adapters} from '../../../src/adapters/Adapters';
import {createServerPushChannel} from '../../../src/adapters/native/serverPushChannel';
import {webSocketFactory} from '../../../src/adapters/native/webSocketFactory';
import {InMemoryBackgroundRefresh} from '../memory/InMemoryBackgroundRefresh';
import {InMemorySplashScreen} from '../memory/InMemorySplashScreen';
import {browserConnectivity} from './browserConnectivity';
import {browserSharing} from './browserSharing';
import {indexedDbFileStore} from './indexedDbFileStore';
import {PreviewDatePicker} from './PreviewDatePicker';
import {previewNotifications} from './previewNotifications';
import {PreviewPdfViewer} from './PreviewPdfViewer';
import {PreviewWebViewer} from './PreviewWebViewer';

export const previewAdapters: Omit<Adapters, 'paymentSheet'> = {
  backgroundRefresh: new InMemoryBackgroundRefresh(),
  connectivity: browserConnectivity,
  credentialStore: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  deviceInfo: {
    platform: navigator.userAgent.includes('Android') ? 'android' : 'ios',
    appVersion: 'preview',
    getLocale: () => navigator.language,
  },
  fileStore: indexedDbFileStore,
  localNotifications: previewNotifications,
  pushChannel: createServerPushChannel(),
  sharing: browserSharing,
  socketFactory: webSocketFactory,
  splashScreen: new InMemorySplashScreen(),
  DatePicker: PreviewDatePicker,
  PdfViewer: PreviewPdfViewer,
  WebViewer: PreviewWebViewer,
};
