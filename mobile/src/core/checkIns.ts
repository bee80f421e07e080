import type { Registrant } from '@sivitas/contract';
import type { PendingWrite } from './pendingWrites';

export type CheckInWrite = PendingWrite<'checkIn'>;
/** Each member's latest queued check-in or undo, by member id. */
export type CheckInWrites = ReadonlyMap<string, CheckInWrite>;

export interface AttendanceCount {
  registrationCount: number;
  checkInCount: number;
}

export interface UnitAttendance extends AttendanceCount {
  unit: string;
}

export function indexCheckInWrites(writes: PendingWrite[], activityId: string): CheckInWrites {
  return new Map(
    writes
      .filter(write => write.kind === 'checkIn')
      .filter(write => write.payload.activityId === activityId)
      .map(write => [write.payload.memberId, write]),
  );
}

/** A queued write counts as applied, unless the server has refused it. */
export function getCheckedInAt(registrant: Registrant, write?: CheckInWrite): string | null {
  if (!write || write.refusalCode !== null) return registrant.checkedInAt;
  return write.payload.checkedIn ? write.createdAt : null;
}

export function isCheckedIn(registrant: Registrant, writes: CheckInWrites): boolean {
  return getCheckedInAt(registrant, writes.get(registrant.memberId)) !== null;
}

export function countAttendance(registrants: Registrant[], writes: CheckInWrites): AttendanceCount {
  return {
    registrationCount: registrants.length,
    checkInCount: registrants.filter(registrant => isCheckedIn(registrant, writes)).length,
  };
}

/** The unit with the most registrants comes first. */
export function countAttendanceByUnit(
  registrants: Registrant[],
  writes: CheckInWrites,
): UnitAttendance[] {
  const units = new Set(registrants.map(({ member }) => member.unit));
  return Array.from(units, unit => {
    const unitRegistrants = registrants.filter(({ member }) => member.unit === unit);
    return { unit, ...countAttendance(unitRegistrants, writes) };
  }).sort((first, second) => second.registrationCount - first.registrationCount);
}

export function sortByName(registrants: Registrant[]): Registrant[] {
  const collator = new Intl.Collator('id');
  return [...registrants].sort((first, second) =>
    collator.compare(first.member.fullName, second.member.fullName),
  );
}
