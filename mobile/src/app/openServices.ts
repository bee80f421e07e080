import type { DeviceServices } from '@core/deviceServices';
import { createHttpClient } from '@data/http/httpClient';
import type { Services } from '@hooks/useServices';
import { updateDeviceStatus } from '@store/deviceStatusSlice';
import { closeSession } from '@store/sessionSlice';
import { openStore } from '@store/store';

export async function openServices(device: DeviceServices, apiBaseUrl: string): Promise<Services> {
  const { store, persistor } = await openStore(await device.openStorage());
  const http = createHttpClient({
    baseUrl: apiBaseUrl,
    fileTransfer: device.fileTransfer,
    getToken: () => store.getState().session.current?.token,
    onUnauthorized: reason => {
      store.dispatch(closeSession(reason));
      void device.localFiles.deleteAllFiles();
    },
    onReachabilityChange: isServerReachable =>
      store.dispatch(updateDeviceStatus({ isServerReachable })),
  });
  return { device, http, store, flushStore: persistor.flush };
}
