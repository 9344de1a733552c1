import type {BackgroundRefresh} from './BackgroundRefresh';
import type {Connectivity} from './Connectivity';
import type {CredentialStore} from './CredentialStore';
import type {DatePicker} from './DatePicker';
import type {DeviceInfo} from './DeviceInfo';
import type {FileStore} from './FileStore';
import type {LocalNotifications} from './LocalNotifications';
import type {PaymentSheet} from './PaymentSheet';
import type {PdfViewer} from './PdfViewer';
import type {PushChannel} from './PushChannel';
import type {Sharing} from './Sharing';
import type {SocketFactory} from './SocketFactory';
import type {SplashScreen} from './SplashScreen';
import type {WebViewer} from './WebViewer';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Adapters {
  backgroundRefresh: BackgroundRefresh;
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  deviceInfo: DeviceInfo;
  fileStore: FileStore;
  localNotifications: LocalNotifications;
  paymentSheet: PaymentSheet;
  pushChannel: PushChannel;
  sharing: Sharing;
  socketFactory: SocketFactory;
  splashScreen: SplashScreen;
  DatePicker: DatePicker;
  PdfViewer: PdfViewer;
  WebViewer: WebViewer;
}
