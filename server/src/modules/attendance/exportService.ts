import { ATTENDANCE_STATUSES, calculateAttendanceRatePct, type Language } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import {
  createWorkbookDownload,
  type WorkbookColumn,
} from '../../infrastructure/spreadsheets/writeWorkbook';
import { assertCanManageSection } from '../sections/access';
import { selectExportHeading, selectExportRows, type ExportRow } from './exportRepository';

const textsByLanguage = {
  en: {
    title: 'Attendance',
    memberNumber: 'Member number',
    fullName: 'Name',
    rate: 'Attendance (%)',
    statuses: { present: 'Present', late: 'Late', excused: 'Excused', absent: 'Absent' },
  },
  id: {
    title: 'Presensi',
    memberNumber: 'NIM',
    fullName: 'Nama',
    rate: 'Kehadiran (%)',
    statuses: { present: 'Hadir', late: 'Terlambat', excused: 'Izin', absent: 'Alpa' },
  },
};

/** One row for each active student: a column for each session, then the totals and the rate. */
export async function exportAttendance(
  context: MemberContext,
  sectionId: string,
  language: Language,
): Promise<Download> {
  await assertCanManageSection(context, sectionId);
  const { courseCode, sectionName, sessions } = requireFound(
    await selectExportHeading(context, sectionId),
    `section ${sectionId}`,
  );
  const sessionIds = sessions.map(session => session.id);
  const rows = await selectExportRows(context, sectionId, sessionIds);
  const texts = textsByLanguage[language];

  const sessionColumns = sessions.map(({ id, date }, index): WorkbookColumn<ExportRow> => ({
    header: `${index + 1} (${date})`,
    width: 16,
    getValue(row) {
      const status = row.statusBySessionId[id];
      return status ? texts.statuses[status] : null;
    },
  }));
  const countColumns = ATTENDANCE_STATUSES.map((status): WorkbookColumn<ExportRow> => ({
    header: texts.statuses[status],
    width: 11,
    getValue: row => row.counts[status],
  }));
  const columns: WorkbookColumn<ExportRow>[] = [
    { header: texts.memberNumber, width: 20, getValue: row => row.memberNumber },
    { header: texts.fullName, width: 32, getValue: row => row.fullName },
    ...sessionColumns,
    ...countColumns,
    { header: texts.rate, width: 16, getValue: row => calculateAttendanceRatePct(row.counts) },
  ];
  return createWorkbookDownload(`${texts.title} ${courseCode} ${sectionName}`, columns, rows);
}
