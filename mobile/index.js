// Defines crypto.getRandomValues, so it must load before any module that generates an id or a key.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@app/App';
import { getApiBaseUrl } from '@data/device/apiBaseUrl';
import { createNativeDeviceServices } from '@data/device/createNativeDeviceServices';
import { name as appName } from './app.json';

const apiBaseUrl = getApiBaseUrl();
const deviceServices = createNativeDeviceServices(apiBaseUrl);

function NativeApp() {
  return createElement(App, { deviceServices, apiBaseUrl });
}

AppRegistry.registerComponent(appName, () => NativeApp);
