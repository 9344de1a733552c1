import NetInfo from '@react-native-community/netinfo';
import BootSplash from 'react-native-bootsplash';
import {getReadableVersion, getSystemName} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

import type {Adapters} from '../Adapters';
import {backgroundFetchRefresh} from './backgroundFetchRefresh';
import {diskFileStore} from './diskFileStore';
import {encryptedCredentialStore} from './encryptedCredentialStore';
import {NativeDatePicker} from './NativeDatePicker';
import {NativePdfViewer} from './NativePdfViewer';
import {NativeWebViewer} from './NativeWebViewer';
import {createNotifeeNotifications} from './notifeeNotifications';
import {createServerPushChannel} from './serverPushChannel';
import {stripePaymentSheet} from './stripePaymentSheet';
import {systemSharing} from './systemSharing';
import {webSocketFactory} from './webSocketFactory';

// By default, NetInfo polls a Google server on iOS to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const nativeAdapters: Adapters = {
  backgroundRefresh: backgroundFetchRefresh,
  connectivity: {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  credentialStore: encryptedCredentialStore,
  deviceInfo: {
    platform: getSystemName() === 'Android' ? 'android' : 'ios',
    appVersion: getReadableVersion(),
    getLocale: () => getLocales()[0].languageTag,
  },
  fileStore: diskFileStore,
  localNotifications: createNotifeeNotifications(),
  paymentSheet: stripePaymentSheet,
  pushChannel: createServerPushChannel(),
  sharing: systemSharing,
  socketFactory: webSocketFactory,
  splashScreen: {hide: () => BootSplash.hide({fade: true})},
  DatePicker: NativeDatePicker,
  PdfViewer: NativePdfViewer,
  WebViewer: NativeWebViewer,
};
