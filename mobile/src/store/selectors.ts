import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './store';

const NO_DRAFTS = {};

export function selectMemberId(state: RootState): string | undefined {
  return state.session.current?.member.id;
}

export function selectIsOffline({ deviceStatus }: RootState): boolean {
  return !deviceStatus.isDeviceOnline || !deviceStatus.isServerReachable;
}

/** The signed-in member's unsent and refused writes, oldest first. */
export const selectPendingWrites = createSelector(
  [(state: RootState) => state.pendingWrites.writes, selectMemberId],
  (writes, memberId) => writes.filter(write => write.memberId === memberId),
);

/** The signed-in member's drafts, by key. */
export function selectDrafts(state: RootState): Record<string, string | undefined> {
  return state.drafts.textsByMemberId[selectMemberId(state) ?? ''] ?? NO_DRAFTS;
}
