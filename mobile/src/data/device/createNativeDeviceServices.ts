import type { DeviceServices } from '@core/deviceServices';
import { createConnectivity } from './connectivity';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { pickDocument } from './documentPicker';
import { fileTransfer } from './fileTransfer';
import { pickImage } from './imagePicker';
import { links } from './links';
import { localFiles } from './localFiles';
import { setNativeTheme } from './nativeTheme';
import { hideSplash } from './splash';
import { openStorage } from './storage';

export function createNativeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    openStorage,
    hideSplash,
    setNativeTheme,
    connectivity: createConnectivity(apiBaseUrl),
    pickers: { pickDocument, pickImage },
    fileTransfer,
    localFiles,
    deviceInfo,
    links,
    dateTimePicker,
  };
}
