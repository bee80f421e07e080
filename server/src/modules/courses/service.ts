import type {
  Course,
  CourseInput,
  CourseListQuery,
  CourseSection,
  CourseUpdate,
  Page,
  PageQuery,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { recordAudit, type AuditedChange } from '../audit/recording';
import { selectCourseSections } from '../sections/readRepository';
import {
  countCourseSections,
  deleteCourse,
  findCourse,
  insertCourse,
  lockCourse,
  selectCourses,
  updateCourse,
} from './repository';

export function toCourseAuditEntity({
  id,
  code,
  title,
}: Pick<Course, 'id' | 'code' | 'title'>): AuditedChange {
  return { entityType: 'course', entityId: id, entityLabel: `${code} ${title}` };
}

export function listCourses(context: MemberContext, query: CourseListQuery): Promise<Page<Course>> {
  assertIsAdmin(context);
  return selectCourses(context, query);
}

export async function getCourse(context: MemberContext, courseId: string): Promise<Course> {
  assertIsAdmin(context);
  return requireFound(await findCourse(context, courseId), `course ${courseId}`);
}

export async function listCourseSections(
  context: MemberContext,
  courseId: string,
  query: PageQuery,
): Promise<Page<CourseSection>> {
  assertIsAdmin(context);
  const page = await selectCourseSections(context, courseId, query);
  // Any row proves that the course exists, so only an empty page needs the not_found check.
  if (page.items.length === 0) await getCourse(context, courseId);
  return page;
}

export function createCourse(context: MemberContext, input: CourseInput): Promise<Course> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    const course = await insertCourse(transaction, input);
    await recordAudit(transaction, [{ ...toCourseAuditEntity(course), after: course }]);
    return course;
  });
}

export function editCourse(
  context: MemberContext,
  courseId: string,
  update: CourseUpdate,
): Promise<Course> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockCourse(transaction, courseId);
    const before = await getCourse(transaction, courseId);
    const after = await updateCourse(transaction, { ...before, ...update });
    await recordAudit(transaction, [{ ...toCourseAuditEntity(after), before, after }]);
    return after;
  });
}

export function removeCourse(context: MemberContext, courseId: string): Promise<void> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockCourse(transaction, courseId);
    const course = await getCourse(transaction, courseId);
    const sectionCount = await countCourseSections(transaction, courseId);
    if (sectionCount > 0) {
      throw new AppError('course_has_sections', `course ${courseId} has ${sectionCount} sections`);
    }
    await deleteCourse(transaction, courseId);
    await recordAudit(transaction, [{ ...toCourseAuditEntity(course), before: course }]);
  });
}
