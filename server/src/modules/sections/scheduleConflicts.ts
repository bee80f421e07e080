import { findOverlappingMeeting, type Meeting, type Section } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { AppError } from '../../errors';
import { selectSharedSections } from './writeRepository';

/**
 * Refuses when `section` overlaps another section of any of `studentIds`, who must be locked.
 * A meeting that `previousMeetings` already overlapped is not a new conflict.
 */
export async function assertNoScheduleConflict(
  transaction: InstitutionContext,
  section: Pick<Section, 'id' | 'termId' | 'meetings'>,
  studentIds: string[],
  previousMeetings: Meeting[] = [],
): Promise<void> {
  const sharedSections = await selectSharedSections(transaction, section, studentIds);
  const conflicts = sharedSections.flatMap(({ meetings, ...sharedSection }) => {
    const candidates = meetings.filter(
      meeting => !findOverlappingMeeting([meeting], previousMeetings),
    );
    const meeting = findOverlappingMeeting(candidates, section.meetings);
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
