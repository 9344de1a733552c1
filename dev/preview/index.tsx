import '../../global.css';
import './preview.css';

import {AppRegistry} from 'react-native';

import {App} from '../../src/App';
import {ScriptedPaymentSheet} from '../adapters/memory/ScriptedPaymentSheet';
import {previewAdapters} from '../adapters/preview/previewAdapters';
import {createDevConfig} from '../config';

const config = createDevConfig(
  `http://${location.hostname}:${process.env.API_PORT}`,
);
const adapters = {...previewAdapters, paymentSheet: new ScriptedPaymentSheet()};

function PreviewApp() {
  return <App adapters={adapters} config={config} />;
}

const rootTag = document.createElement('div');
rootTag.id = 'root';
document.body.append(rootTag);

// react-native-web reads the window size here; the app's window is the phone frame.
Object.defineProperties(window.visualViewport, {
  width: {get: () => document.body.clientWidth},
  height: {get: () => document.body.clientHeight},
});
window.visualViewport?.dispatchEvent(new Event('resize'));

AppRegistry.registerComponent('Pennant', () => PreviewApp);
AppRegistry.runApplication('Pennant', {rootTag});
