import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DeviceStatusState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
  hasStorageFailed: boolean;
}

const initialState: DeviceStatusState = {
  isDeviceOnline: true,
  isServerReachable: true,
  hasStorageFailed: false,
};

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    updateDeviceStatus(state, { payload }: PayloadAction<Partial<DeviceStatusState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateDeviceStatus } = deviceStatusSlice.actions;
