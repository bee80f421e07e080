import type { Enrollment, Page, PageQuery } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { mapPage } from '../../http/pagination';
import { attachPhotoUrl } from '../members/summary';
import { assertCanManageSection } from '../sections/access';
import { selectActiveEnrollments, type EnrollmentRow } from './repository';

function toEnrollment(context: MemberContext, row: EnrollmentRow): Enrollment {
  return { ...row, student: attachPhotoUrl(context, row.student) };
}

export async function listEnrollments(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<Enrollment>> {
  await assertCanManageSection(context, sectionId);
  const page = await selectActiveEnrollments(context, sectionId, query);
  return mapPage(page, row => toEnrollment(context, row));
}
