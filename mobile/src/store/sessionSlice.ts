import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Member, Session } from '@sivitas/contract';
import type { FailureCode } from '@core/apiError';
import type { SessionEndReason } from '@data/http/httpClient';

/** What the Sign-in screen reports. */
export type SignInProblem = FailureCode | 'sign_in_failed';

export interface SessionState {
  current: Session | null;
  /** Stored before the browser opens, because the system may kill the app meanwhile. */
  codeVerifier: string | null;
  lastDomain: string;
  /** True once anyone has reached the provider from this phone, whose browser may remember them. */
  promptLogin: boolean;
  problem: SignInProblem | null;
  /** A deep link's path that waits for the member to be signed in. */
  pendingLinkPath: string | null;
}

const initialState: SessionState = {
  current: null,
  codeVerifier: null,
  lastDomain: '',
  promptLogin: false,
  problem: null,
  pendingLinkPath: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    beginSignIn(state, { payload }: PayloadAction<{ domain: string; codeVerifier: string }>) {
      state.codeVerifier = payload.codeVerifier;
      state.lastDomain = payload.domain;
      state.promptLogin = true;
      state.problem = null;
    },
    failSignIn(state, { payload }: PayloadAction<SignInProblem>) {
      state.codeVerifier = null;
      state.problem = payload;
    },
    openSession(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
      state.codeVerifier = null;
    },
    closeSession(state, { payload }: PayloadAction<SessionEndReason | null>) {
      state.current = null;
      state.promptLogin = true;
      state.problem = payload;
    },
    updateSessionMember(state, { payload }: PayloadAction<Member>) {
      if (state.current?.member.id === payload.id) state.current.member = payload;
    },
    setPendingLinkPath(state, { payload }: PayloadAction<string | null>) {
      state.pendingLinkPath = payload;
    },
  },
});

export const {
  beginSignIn,
  failSignIn,
  openSession,
  closeSession,
  updateSessionMember,
  setPendingLinkPath,
} = sessionSlice.actions;
