// Phone entry point: hands the native services to the app.

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { platform })
);
