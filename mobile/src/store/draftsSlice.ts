import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DraftsState {
  /** Typed text that the server does not have yet, by member id and then by draft key. */
  textsByMemberId: Record<string, Record<string, string | undefined>>;
}

const initialState: DraftsState = { textsByMemberId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** An undefined text removes its draft. */
    updateDrafts(
      state,
      { payload }: PayloadAction<{ memberId: string; texts: Record<string, string | undefined> }>,
    ) {
      const { memberId, texts } = payload;
      state.textsByMemberId[memberId] = { ...state.textsByMemberId[memberId], ...texts };
    },
  },
});

export const { updateDrafts } = draftsSlice.actions;
