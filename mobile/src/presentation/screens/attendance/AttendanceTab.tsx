import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { ClassAttendance } from './ClassAttendance';
import { OwnAttendance } from './OwnAttendance';

export function AttendanceTab({ section }: { section: SectionDetail }): ReactNode {
  return section.canManage ? (
    <ClassAttendance section={section} />
  ) : (
    <OwnAttendance section={section} />
  );
}
