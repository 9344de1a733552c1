import './src/polyfills';
import './global.css';

import {API_URL, IMPRINT_URL, PRIVACY_POLICY_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {nativeAdapters} from './src/adapters/native/nativeAdapters';
import {App} from './src/App';
import {registerHeadlessTask} from './src/registerHeadlessTask';

// metro.config.js fails a release build unless each of these is an HTTPS URL.
const config = {
  apiUrl: API_URL,
  privacyPolicyUrl: PRIVACY_POLICY_URL,
  imprintUrl: IMPRINT_URL,
};

function ReleaseApp() {
  return <App adapters={nativeAdapters} config={config} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
registerHeadlessTask(nativeAdapters, config);
