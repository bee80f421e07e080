import { getDeviceName, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '@core/deviceServices';

export const deviceInfo: DeviceInfo = {
  getDeviceName,
  getAppVersion: getVersion,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
