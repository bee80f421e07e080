import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import type { KeyValueStorage } from '@core/deviceServices';

/**
 * Each slice has its own storage key and format version, so that damage to one cannot affect
 * another. Raising a version requires a tested redux-persist `migrate` for that key.
 */
const versionByKey = {
  session: 1,
  preferences: 1,
  pendingWrites: 1,
  readReceipts: 1,
  drafts: 1,
  queryCache: 1,
};

export interface PersistenceOptions {
  storage: KeyValueStorage;
  onWriteFailure(): void;
}

export function persistSlice<State>(
  slice: { name: keyof typeof versionByKey; reducer: Reducer<State> },
  { storage, onWriteFailure }: PersistenceOptions,
): Reducer<State & { _persist: PersistState }> {
  return persistReducer(
    {
      key: slice.name,
      version: versionByKey[slice.name],
      storage: {
        getItem: async (key: string) => storage.getString(key),
        setItem: async (key: string, value: string) => storage.set(key, value),
        removeItem: async (key: string) => storage.remove(key),
      },
      // After a rehydration timeout, redux-persist overwrites the stored state with defaults.
      timeout: 0,
      writeFailHandler: onWriteFailure,
    },
    slice.reducer,
  );
}
