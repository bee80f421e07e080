import type { ErrorCode } from '@sivitas/contract';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * These payloads are stored on phones. Changing one needs a migration in store/persistence.ts,
 * which is why they are spelled out here and not derived from the contract.
 */
export interface PendingPayloads {
  createThread: { scope: 'section' | 'group'; scopeId: string; title: string };
  createPost: { scope: 'section' | 'group'; scopeId: string; threadId: string; body: string };
  openAttendanceSession: { sectionId: string; date: string };
  markAttendance: {
    sectionId: string;
    sessionId: string;
    marks: {
      idempotencyKey: string;
      studentId: string;
      studentName: string;
      status: 'present' | 'absent' | 'excused' | 'late';
    }[];
  };
  checkIn: { activityId: string; memberId: string; memberName: string; checkedIn: boolean };
}
export type PendingKind = keyof PendingPayloads;

export type PendingWriteInput<Kind extends PendingKind = PendingKind> = {
  [EachKind in Kind]: {
    /** The idempotency key. For a write that creates a record, also that record's id. */
    id: string;
    kind: EachKind;
    payload: PendingPayloads[EachKind];
    /** Where the write belongs, in the member's words: a course, thread or activity title. */
    contextLabel: string;
    /** The id of the record that this write needs, which an earlier write may be creating. */
    parentId: string | null;
  };
}[Kind];

export type PendingWrite<Kind extends PendingKind = PendingKind> = PendingWriteInput<Kind> & {
  memberId: string;
  /** The time of the tap. */
  createdAt: string;
  /** Set once the server has refused the write. */
  refusalCode: ErrorCode | null;
};

/** The oldest write that is neither refused nor waiting for its parent. */
export function findSendableWrite(writes: PendingWrite[]): PendingWrite | undefined {
  return writes.find(
    write => write.refusalCode === null && !writes.some(other => other.id === write.parentId),
  );
}

/** Exponential backoff, so that queued writes do not keep an overloaded server down. */
export function calculateRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
