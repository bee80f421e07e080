import { findOverlappingMeeting, type Meeting, type Section } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { AppError } from '../../errors';
import { selectSharedSections } from './writeRepository';

/** Returns the first of `otherMeetings` that `meetings` overlap and `previousMeetings` did not. */
export function findNewlyOverlappedMeeting(
  otherMeetings: Meeting[],
  meetings: Meeting[],
  previousMeetings: Meeting[],
): Meeting | undefined {
  const candidates = otherMeetings.filter(
    meeting => !findOverlappingMeeting([meeting], previousMeetings),
  );
  return findOverlappingMeeting(candidates, meetings);
}

/** Refuses when `section` newly overlaps another section of `studentIds`, who must be locked. */
export async function assertNoScheduleConflict(
  transaction: InstitutionContext,
  section: Pick<Section, 'id' | 'termId' | 'meetings'>,
  studentIds: string[],
  previousMeetings: Meeting[] = [],
): Promise<void> {
  const sharedSections = await selectSharedSections(transaction, section, studentIds);
  const conflicts = sharedSections.flatMap(({ meetings, ...sharedSection }) => {
    const meeting = findNewlyOverlappedMeeting(meetings, section.meetings, previousMeetings);
    return meeting ? [{ ...sharedSection, meeting }] : [];
  });
  if (conflicts.length === 0) return;
  const names = conflicts.map(({ courseCode, sectionName }) => `${courseCode} ${sectionName}`);
  throw new AppError(
    'schedule_conflict',
    `meetings of section ${section.id} overlap ${names.join(', ')}`,
    { conflicts },
  );
}
