import '../../global.css';
import './preview.css';

import {AppRegistry} from 'react-native';

import {previewAdapters} from '../adapters/preview/previewAdapters';
import {createDevConfig} from '../config';
import {createDevApp} from '../createDevApp';

const config = createDevConfig(
  `http://${location.hostname}:${process.env.API_PORT}`,
);
const PreviewApp = createDevApp(previewAdapters, config);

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
