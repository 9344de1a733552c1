import './src/polyfills';
import './global.css';

import {API_URL, IMPRINT_URL, PRIVACY_POLICY_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {nativeAdapters} from './src/adapters/native/nativeAdapters';
import {App} from './src/App';
import {requireHttpsUrl} from './src/config';
import {registerHeadlessTask} from './src/registerHeadlessTask';

const config = {
  apiUrl: requireHttpsUrl('API_URL', API_URL),
  privacyPolicyUrl: requireHttpsUrl('PRIVACY_POLICY_URL', PRIVACY_POLICY_URL),
  imprintUrl: requireHttpsUrl('IMPRINT_URL', IMPRINT_URL),
};

function ReleaseApp() {
  return <App adapters={nativeAdapters} config={config} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
registerHeadlessTask(nativeAdapters, config);
