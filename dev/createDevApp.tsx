import type {Adapters} from '../src/adapters/Adapters';
import {App} from '../src/App';
import type {AppConfig} from '../src/config';
import {FakePaymentSheet} from './FakePaymentSheet/FakePaymentSheet';
import {FakePaymentSheetHost} from './FakePaymentSheet/FakePaymentSheetHost';

/** The root component of the preview and of debug builds: the app with the fake payment sheet. */
export function createDevApp(
  deviceAdapters: Omit<Adapters, 'paymentSheet'>,
  config: AppConfig,
) {
  const paymentSheet = new FakePaymentSheet(config.apiUrl);
  const adapters = {...deviceAdapters, paymentSheet};

  return function DevApp() {
    return (
      <>
        <App adapters={adapters} config={config} />
        <FakePaymentSheetHost sheet={paymentSheet} />
      </>
    );
  };
}
