import { buffer } from 'node:stream/consumers';
import {
  gradebookImportOptionsSchema,
  MAX_SECTION_CAPACITY,
  memberInputSchema,
  scoreSchema,
  type GradebookStudent,
  type GradeComponent,
  type GradeEntry,
  type ImportReport,
} from '@sivitas/contract';
import type { MemberContext } from '../../context';
import type { Download } from '../../http/downloads';
import { readUpload } from '../../http/multipart';
import {
  createWorkbookDownload,
  type WorkbookColumn,
} from '../../infrastructure/spreadsheets/writeWorkbook';
import { parseInput } from '../../validation';
import { saveGradeEntries } from '../grades/entryService';
import { getGradebook } from '../grades/gradebookService';
import { fullNameColumn, studentColumn } from '../imports/columns';
import type { ColumnDefinition } from '../imports/table/header';
import type { ImportRow } from '../imports/table/importRow';
import { readTable } from '../imports/table/readTable';
import { ReportBuilder } from '../imports/table/reportBuilder';
import { assertCanManageSection } from '../sections/access';

/** The field of a score column is its component's id. */
type Row = ImportRow<string>;

function getComponentHeader({ name, weightPct }: GradeComponent): string {
  return `${name} (${weightPct}%)`;
}

export async function exportGradebook(
  context: MemberContext,
  sectionId: string,
): Promise<Download> {
  const { courseCode, sectionName, components, students } = await getGradebook(context, sectionId);
  const columns: WorkbookColumn<GradebookStudent>[] = [
    { header: 'NIM', width: 22, isText: true, getValue: student => student.memberNumber },
    { header: 'Nama', width: 32, getValue: student => student.fullName },
    ...components.map(component => ({
      header: getComponentHeader(component),
      width: getComponentHeader(component).length + 4,
      getValue: (student: GradebookStudent) => student.scoreByComponentId[component.id] ?? null,
    })),
  ];
  return createWorkbookDownload(`Nilai ${courseCode} ${sectionName}`, columns, [students]);
}

function planEntries(
  report: ReportBuilder,
  row: Row,
  student: GradebookStudent,
  components: GradeComponent[],
): GradeEntry[] {
  const changes = components.flatMap(({ id, name }) => {
    const from = student.scoreByComponentId[id] ?? null;
    const to = row.readDecimal(id, scoreSchema);
    return to === undefined || to === from
      ? []
      : [{ componentId: id, field: { column: name, from, to } }];
  });
  if (!components.some(({ id }) => row.hasColumn(id)))
    row.requireValues(...components.map(({ id }) => id));
  if (row.hasErrors) return [];

  const fields = changes.map(({ field }) => field);
  if (fields.length === 0) report.addUnchanged();
  else
    report.addUpdate({
      row: row.rowNumber,
      name: student.fullName,
      identifier: student.memberNumber,
      fields,
    });
  return changes.map(({ componentId, field }) => ({
    componentId,
    studentId: student.id,
    score: field.to,
  }));
}

/** Saves every changed score or none. The report counts students, and a blank cell clears nothing. */
export async function importGradebook(
  context: MemberContext,
  sectionId: string,
  request: Request,
): Promise<ImportReport> {
  await assertCanManageSection(context, sectionId);
  const { fields, file: bytes } = await readUpload(request, content => buffer(content));
  const report = new ReportBuilder(parseInput(gradebookImportOptionsSchema, fields).dryRun);

  const { components, students } = await getGradebook(context, sectionId);
  const studentByNumber = new Map(
    students.map(student => [student.memberNumber.toLowerCase(), student]),
  );
  const columns: ColumnDefinition<string>[] = [
    studentColumn,
    fullNameColumn,
    ...components.map((component): ColumnDefinition<string> => ({
      field: component.id,
      headers: [getComponentHeader(component)],
    })),
  ];

  const rowNumberByStudentId = new Map<string, number>();
  const entries: GradeEntry[] = [];
  for await (const rows of readTable({
    bytes,
    columns,
    maxRowCount: MAX_SECTION_CAPACITY,
    report,
  })) {
    for (const row of rows) {
      row.requireValues('student');
      const memberNumber =
        row.readIdentifier('student', memberInputSchema.shape.memberNumber) ?? '';
      const student = studentByNumber.get(memberNumber.toLowerCase());
      row.requireUnique('student', student?.id, rowNumberByStudentId);
      if (student) entries.push(...planEntries(report, row, student, components));
      else row.addError('student', 'not_enrolled');
    }
  }
  if (report.shouldWrite) await saveGradeEntries(context, entries);
  return report.buildReport();
}
