import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingWrite } from '@core/pendingWrites';

export interface PendingWritesState {
  /** Oldest first. It outlives a session, so it can hold the writes of several members. */
  writes: PendingWrite[];
}

const initialState: PendingWritesState = { writes: [] };

export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState,
  reducers: {
    addWrite(state, { payload }: PayloadAction<PendingWrite>) {
      state.writes.push(payload);
    },
    completeWrite(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.filter(write => write.id !== id);
    },
    /** Also discards the writes that depend on it. */
    discardWrite(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.filter(write => write.id !== id && write.parentId !== id);
    },
    setWriteRefusal(state, { payload }: PayloadAction<Pick<PendingWrite, 'id' | 'refusalCode'>>) {
      const write = state.writes.find(({ id }) => id === payload.id);
      if (write) write.refusalCode = payload.refusalCode;
    },
  },
});

export const { addWrite, completeWrite, discardWrite, setWriteRefusal } =
  pendingWritesSlice.actions;
