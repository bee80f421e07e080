import {
  getLetterGrade,
  gradeScale,
  termGradeHeaders,
  type TermGradeSummary,
} from '@sivitas/contract';
import { assertIsAdmin, type MemberContext } from '../../context';
import type { Download } from '../../http/downloads';
import {
  createWorkbookDownload,
  type WorkbookColumn,
} from '../../infrastructure/spreadsheets/writeWorkbook';
import { getTerm } from '../terms/service';
import {
  selectFinalGrades,
  selectPublishedSectionIds,
  selectTermGradeSummary,
  type FinalGradeRow,
} from './repository';

const SECTIONS_PER_QUERY = 10;

/** Holds no connection between batches, so a slow download does not occupy the pool. */
async function* readFinalGrades(
  context: MemberContext,
  sectionIds: string[],
): AsyncGenerator<FinalGradeRow[]> {
  for (let index = 0; index < sectionIds.length; index += SECTIONS_PER_QUERY) {
    yield await selectFinalGrades(context, sectionIds.slice(index, index + SECTIONS_PER_QUERY));
  }
}

export async function getTermGradeSummary(
  context: MemberContext,
  termId: string,
): Promise<TermGradeSummary> {
  assertIsAdmin(context);
  const term = await getTerm(context, termId);
  return selectTermGradeSummary(context, term.id);
}

/** One row for each active enrollment in a section whose grades are published. */
export async function exportTermGrades(context: MemberContext, termId: string): Promise<Download> {
  assertIsAdmin(context);
  const term = await getTerm(context, termId);
  const sectionIds = await selectPublishedSectionIds(context, termId);
  const columns: WorkbookColumn<FinalGradeRow>[] = [
    { header: termGradeHeaders.memberNumber, width: 22, getValue: row => row.memberNumber },
    { header: termGradeHeaders.fullName, width: 32, getValue: row => row.fullName },
    { header: termGradeHeaders.courseCode, width: 12, getValue: row => row.courseCode },
    { header: termGradeHeaders.courseTitle, width: 36, getValue: row => row.courseTitle },
    { header: termGradeHeaders.termName, width: 20, getValue: () => term.name },
    { header: termGradeHeaders.sectionName, width: 8, getValue: row => row.sectionName },
    {
      header: termGradeHeaders.letterGrade,
      width: 12,
      getValue: row => getLetterGrade(row.finalScore),
    },
    {
      header: termGradeHeaders.gradePoints,
      width: 12,
      getValue: row => gradeScale[getLetterGrade(row.finalScore)].gradePoints,
    },
    { header: termGradeHeaders.finalScore, width: 12, getValue: row => row.finalScore },
  ];
  return createWorkbookDownload(
    `Nilai ${term.name}`,
    columns,
    readFinalGrades(context, sectionIds),
  );
}
