import '../src/polyfills';
import '../global.css';

import {AppRegistry, TurboModuleRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {nativeAdapters} from '../src/adapters/native/nativeAdapters';
import {registerHeadlessTask} from '../src/registerHeadlessTask';
import {createDevConfig} from './config';
import {createDevApp} from './createDevApp';

// The dev API runs beside Metro, whose host the emulator or device has reached.
const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const metroHost = new URL(scriptURL).hostname || 'localhost';
const config = createDevConfig(
  `http://${metroHost}:${process.env.API_PORT ?? 8000}`,
);

const DebugApp = createDevApp(nativeAdapters, config);

AppRegistry.registerComponent(appName, () => DebugApp);
registerHeadlessTask(nativeAdapters, config);
