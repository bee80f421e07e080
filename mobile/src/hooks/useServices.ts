import { createContext, useContext } from 'react';
import type { DeviceServices } from '@core/deviceServices';
import type { HttpClient } from '@data/http/httpClient';
import type { AppStore } from '@store/store';

export interface Services {
  device: DeviceServices;
  http: HttpClient;
  store: AppStore;
  /** Resolves once the store's current state has been written to storage. */
  flushStore(): Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
