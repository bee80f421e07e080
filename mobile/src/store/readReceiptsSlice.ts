import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { closeSession } from './sessionSlice';

const MAX_RECEIPT_COUNT = 200;

export interface ReadReceipt {
  kind: 'announcement' | 'notification';
  id: string;
  isSent: boolean;
}

export interface ReadReceiptsState {
  /** Oldest first. A sent receipt stays, because a cached list can still call its item unread. */
  receipts: ReadReceipt[];
}

const initialState: ReadReceiptsState = { receipts: [] };

export const readReceiptsSlice = createSlice({
  name: 'readReceipts',
  initialState,
  reducers: {
    addReadReceipt(state, { payload }: PayloadAction<Omit<ReadReceipt, 'isSent'>>) {
      if (state.receipts.some(({ id }) => id === payload.id)) return;
      state.receipts = [...state.receipts, { ...payload, isSent: false }].slice(-MAX_RECEIPT_COUNT);
    },
    completeReadReceipt(state, { payload: id }: PayloadAction<string>) {
      const receipt = state.receipts.find(candidate => candidate.id === id);
      if (receipt) receipt.isSent = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(closeSession, state => {
      state.receipts = [];
    }),
});

export const { addReadReceipt, completeReadReceipt } = readReceiptsSlice.actions;
