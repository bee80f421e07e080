import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { LecturerGrades } from './LecturerGrades';
import { OwnGrades } from './OwnGrades';

export function GradesTab({ section }: { section: SectionDetail }): ReactNode {
  return section.canManage ? <LecturerGrades section={section} /> : <OwnGrades section={section} />;
}
