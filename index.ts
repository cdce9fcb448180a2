// First, because other modules use these globals while they load.
import './src/native/polyfills';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './src/app/App';
import {createServices} from './src/app/createServices';
import {createNativePlatform} from './src/native/createNativePlatform';
import {downgradeFatalErrors} from './src/native/downgradeFatalErrors';

// Built outside React: Android recreates the root view while a trip goes on.
const platform = createNativePlatform();
const services = createServices(platform);
services.then(
  ({recorder}) => downgradeFatalErrors(() => recorder.isTripActive),
  // `App` shows a failed launch.
  () => undefined,
);

AppRegistry.registerComponent('main', () => () => createElement(App, {platform, services}));
