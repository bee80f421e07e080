import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '@core/deviceServices';
import { deviceStatusSlice, updateDeviceStatus, type DeviceStatusState } from './deviceStatusSlice';
import { draftsSlice, type DraftsState } from './draftsSlice';
import { pendingWritesSlice, type PendingWritesState } from './pendingWritesSlice';
import { persistSlice, type PersistenceOptions } from './persistence';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { queryCacheSlice, type QueryCacheState } from './queryCacheSlice';
import { readReceiptsSlice, type ReadReceiptsState } from './readReceiptsSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

export interface RootState {
  session: SessionState;
  preferences: PreferencesState;
  pendingWrites: PendingWritesState;
  readReceipts: ReadReceiptsState;
  drafts: DraftsState;
  queryCache: QueryCacheState;
  deviceStatus: DeviceStatusState;
}

export type AppStore = Store<RootState>;

/** Resolves once the stored state has been loaded. */
export function openStore(
  storage: KeyValueStorage,
): Promise<{ store: AppStore; persistor: Persistor }> {
  const options: PersistenceOptions = {
    storage,
    onWriteFailure: (): void => void store.dispatch(updateDeviceStatus({ hasStorageFailed: true })),
  };
  const reducer = combineReducers({
    session: persistSlice(sessionSlice, options),
    preferences: persistSlice(preferencesSlice, options),
    pendingWrites: persistSlice(pendingWritesSlice, options),
    readReceipts: persistSlice(readReceiptsSlice, options),
    drafts: persistSlice(draftsSlice, options),
    queryCache: persistSlice(queryCacheSlice, options),
    deviceStatus: deviceStatusSlice.reducer,
  });
  const store = configureStore({
    reducer,
    // redux-persist's actions carry functions.
    middleware: getDefault => getDefault({ serializableCheck: false, immutableCheck: false }),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
