import type {Adapters} from '../../../src/adapters/Adapters';
import type {DeviceInfo} from '../../../src/adapters/DeviceInfo';
import {FakePush} from '../../FakePush';
import {InMemoryBackgroundRefresh} from './InMemoryBackgroundRefresh';
import {InMemoryConnectivity} from './InMemoryConnectivity';
import {InMemoryCredentialStore} from './InMemoryCredentialStore';
import {InMemoryFileStore} from './InMemoryFileStore';
import {InMemoryNotifications} from './InMemoryNotifications';
import {InMemorySharing} from './InMemorySharing';
import {InMemorySocketFactory} from './InMemorySocketFactory';
import {InMemorySplashScreen} from './InMemorySplashScreen';
import {ScriptedPaymentSheet} from './ScriptedPaymentSheet';
import {StubDatePicker, StubPdfViewer, StubWebViewer} from './stubComponents';

export type InMemoryAdapters = ReturnType<typeof createInMemoryAdapters>;

export function createInMemoryAdapters() {
  const deviceInfo: DeviceInfo = {
    platform: 'ios',
    appVersion: '1.0.0.1',
    getLocale: () => 'en-GB',
  };

  return {
    backgroundRefresh: new InMemoryBackgroundRefresh(),
    connectivity: new InMemoryConnectivity(),
    credentialStore: new InMemoryCredentialStore(),
    deviceInfo,
    fileStore: new InMemoryFileStore(),
    localNotifications: new InMemoryNotifications(),
    paymentSheet: new ScriptedPaymentSheet(),
    pushChannel: new FakePush(),
    sharing: new InMemorySharing(),
    socketFactory: new InMemorySocketFactory(),
    splashScreen: new InMemorySplashScreen(),
    DatePicker: StubDatePicker,
    PdfViewer: StubPdfViewer,
    WebViewer: StubWebViewer,
  } satisfies Adapters;
}
