// First, because other modules use these globals while they load.
import './src/native/polyfills';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './src/app/App';
import {createServices} from './src/app/createServices';
import {createNativePlatform} from './src/native/createNativePlatform';

// Built outside React: Android recreates the root view while a trip goes on.
const platform = createNativePlatform();
const services = createServices(platform);

AppRegistry.registerComponent('main', () => () => createElement(App, {platform, services}));
