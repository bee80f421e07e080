import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { closeSession } from './sessionSlice';

export interface QueryCacheState {
  /** TanStack Query's cache as JSON. Only queryPersister.ts reads it. */
  snapshot: string | null;
}

const initialState: QueryCacheState = { snapshot: null };

export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {
    setQuerySnapshot(state, { payload }: PayloadAction<string | null>) {
      state.snapshot = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(closeSession, state => {
      state.snapshot = null;
    }),
});

export const { setQuerySnapshot } = queryCacheSlice.actions;
