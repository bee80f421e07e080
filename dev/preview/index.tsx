import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@app/App';
import { browserDeviceServices } from './browserDeviceServices';

function PreviewApp(): ReactNode {
  return <App deviceServices={browserDeviceServices} apiBaseUrl={location.origin} />;
}

AppRegistry.registerComponent('Sivitas', () => PreviewApp);
AppRegistry.runApplication('Sivitas', {
  // @ts-expect-error react-native-web takes an element where React Native's types expect a number.
  rootTag: document.getElementById('root'),
  initialProps: {},
});
