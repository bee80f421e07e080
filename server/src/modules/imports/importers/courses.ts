import { randomUUID } from 'node:crypto';
import { courseInputSchema, type CourseUpdate } from '@sivitas/contract';
import { recordAudit } from '../../audit/recording';
import { toCourseAuditEntity } from '../../courses/service';
import { courseColumns, type CourseField } from '../columns';
import type { ImportRow } from '../table/importRow';
import { lockCoursesByCode, upsertCourses, type CourseRecord } from './courseRepository';
import type { ImportRun } from './importer';

type Row = ImportRow<CourseField>;

interface CourseChange {
  before?: CourseRecord;
  after: CourseRecord;
}

const UPDATABLE_FIELDS = ['title', 'credits', 'unit'] as const;

function readValues(row: Row): CourseUpdate {
  const { shape } = courseInputSchema;
  row.requireValues('code');
  return {
    code: row.readIdentifier('code', shape.code),
    title: row.readText('title', shape.title),
    credits: row.readInteger('credits', shape.credits),
    unit: row.readText('unit', shape.unit),
  };
}

function planCreation(
  { report }: ImportRun,
  row: Row,
  { code, title, credits, unit = '' }: CourseUpdate,
): CourseChange[] {
  row.requireValues('title', 'credits');
  if (row.hasErrors || !code || !title || !credits) return [];
  report.addCreation({ row: row.rowNumber, name: title, identifier: code });
  return [{ after: { id: randomUUID(), code, title, credits, unit } }];
}

function planUpdate(
  { report }: ImportRun,
  row: Row,
  values: CourseUpdate,
  before: CourseRecord,
): CourseChange[] {
  if (row.hasErrors) return [];
  const { title = before.title, credits = before.credits, unit = before.unit } = values;
  const after = { ...before, title, credits, unit };
  const fields = UPDATABLE_FIELDS.flatMap(field =>
    row.describeChange(field, before[field], after[field]),
  );
  if (fields.length === 0) {
    report.addUnchanged();
    return [];
  }
  report.addUpdate({ row: row.rowNumber, name: title, identifier: before.code, fields });
  return [{ before, after }];
}

export async function importCourses(run: ImportRun): Promise<void> {
  const { context, report } = run;
  const courseByCode = await lockCoursesByCode(context);
  const rowNumberByCode = new Map<string, number>();

  for await (const rows of run.readBatches(courseColumns)) {
    const changes = rows.flatMap(row => {
      const values = readValues(row);
      const code = values.code?.toLowerCase();
      if (!code) return [];
      row.requireUnique('code', code, rowNumberByCode);
      const course = courseByCode.get(code);
      return course ? planUpdate(run, row, values, course) : planCreation(run, row, values);
    });
    if (!report.shouldWrite) continue;
    await upsertCourses(
      context,
      changes.map(({ after }) => after),
    );
    await recordAudit(
      context,
      changes.map(change => ({ ...toCourseAuditEntity(change.after), ...change })),
    );
  }
}
