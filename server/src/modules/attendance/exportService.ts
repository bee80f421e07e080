import { ATTENDANCE_STATUSES, calculateAttendanceRatePct, type Language } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import {
  createWorkbookDownload,
  type WorkbookColumn,
} from '../../infrastructure/spreadsheets/writeWorkbook';
import { assertCanManageSection } from '../sections/access';
import { findExportHeading, selectExportRows, type ExportRow } from './exportRepository';

const textByLanguage = {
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
    await findExportHeading(context, sectionId),
    `section ${sectionId}`,
  );
  const sessionIds = sessions.map(session => session.id);
  const rows = await selectExportRows(context, sectionId, sessionIds);
  const text = textByLanguage[language];

  const sessionColumns = sessions.map(({ id, date }, index): WorkbookColumn<ExportRow> => ({
    header: `${index + 1} (${date})`,
    width: 16,
    getValue(row) {
      const status = row.statusBySessionId[id];
      return status ? text.statuses[status] : null;
    },
  }));
  const countColumns = ATTENDANCE_STATUSES.map((status): WorkbookColumn<ExportRow> => ({
    header: text.statuses[status],
    width: 11,
    getValue: row => row.counts[status],
  }));
  const columns: WorkbookColumn<ExportRow>[] = [
    { header: text.memberNumber, width: 20, getValue: row => row.memberNumber },
    { header: text.fullName, width: 32, getValue: row => row.fullName },
    ...sessionColumns,
    ...countColumns,
    { header: text.rate, width: 16, getValue: row => calculateAttendanceRatePct(row.counts) },
  ];
  return createWorkbookDownload(`${text.title} ${courseCode} ${sectionName}`, columns, [rows]);
}
