import { getTimezoneLabel, toCampusTime, type Language } from '@sivitas/contract';
import type { WorkbookColumn } from '../../infrastructure/spreadsheets/writeWorkbook';
import type { RegistrantRow } from './repository';

const textByLanguage = {
  en: {
    memberNumber: 'Member number',
    name: 'Name',
    unit: 'Unit',
    registeredAt: 'Registered at',
    checkedIn: 'Checked in',
    checkedInAt: 'Checked in at',
    yes: 'Yes',
    no: 'No',
  },
  id: {
    memberNumber: 'NIM/NIP',
    name: 'Nama',
    unit: 'Unit',
    registeredAt: 'Waktu daftar',
    checkedIn: 'Hadir',
    checkedInAt: 'Waktu presensi',
    yes: 'Ya',
    no: 'Tidak',
  },
};

export function listRegistrantColumns(
  language: Language,
  timezone: string,
): WorkbookColumn<RegistrantRow>[] {
  const text = textByLanguage[language];
  const timezoneLabel = getTimezoneLabel(timezone);

  /** Returns `2027-03-12 08:41`, which sorts as text. */
  function formatTimestamp(timestamp: string): string {
    const { date, time } = toCampusTime(timestamp, timezone);
    return `${date} ${time}`;
  }

  return [
    { header: text.memberNumber, width: 22, getValue: row => row.member.memberNumber },
    { header: text.name, width: 36, getValue: row => row.member.fullName },
    { header: text.unit, width: 28, getValue: row => row.member.unit },
    {
      header: `${text.registeredAt} (${timezoneLabel})`,
      width: 24,
      getValue: row => formatTimestamp(row.createdAt),
    },
    { header: text.checkedIn, width: 12, getValue: row => (row.checkedInAt ? text.yes : text.no) },
    {
      header: `${text.checkedInAt} (${timezoneLabel})`,
      width: 24,
      getValue: row => row.checkedInAt && formatTimestamp(row.checkedInAt),
    },
  ];
}
