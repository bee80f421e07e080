import type { HomeSection } from '@sivitas/contract';
import { getSectionTitle } from '@core/names';

/** A lecturer can teach several sections of one course, so their titles include the section. */
export function getClassTitle(section: HomeSection): string {
  return section.isTaught ? getSectionTitle(section) : section.courseTitle;
}
