import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { checkReachability } from '@data/api/auth';
import { updateDeviceStatus } from '@store/deviceStatusSlice';
import { useAppDispatch, useAppSelector, useIsOffline } from './useAppStore';
import { useServices } from './useServices';

const PROBE_INTERVAL_MS = 3000;

/** Keeps the store and TanStack Query informed of the connection and of the app's focus. */
export function useConnectivityMonitor(): void {
  const { device, http } = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isDeviceOnline = useAppSelector(state => state.deviceStatus.isDeviceOnline);

  useLayoutEffect(
    () =>
      device.connectivity.subscribe(isOnline => {
        dispatch(updateDeviceStatus({ isDeviceOnline: isOnline, isServerReachable: true }));
      }),
    [device, dispatch],
  );

  useLayoutEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  // A request failed although the phone reports a connection. Any success ends the offline state.
  useEffect(() => {
    if (!isOffline || !isDeviceOnline) return undefined;
    const timer = setInterval(
      () => checkReachability(http).catch(() => undefined),
      PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [http, isOffline, isDeviceOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);
}
