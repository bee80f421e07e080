import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';

// A database never runs an applied migration again, so an edit would not reach existing campuses.
// Add each migration here when it is released.
const checksumByReleasedMigration = {
  '0001_accounts.sql': '142686fa288f7820',
  '0002_audit.sql': '1d9b4da58f58a306',
  '0003_courses.sql': '2449ed89ee9aacb7',
  '0004_activities.sql': 'f58d743c3b134298',
  '0005_groups.sql': '5a3126e9bbaa9301',
  '0006_coursework.sql': '1cff8f5b6902bfff',
  '0007_attendance.sql': '5b0de373a93ebf64',
  '0008_grades.sql': '55cb77132cc23fa6',
  '0009_discussions.sql': '84cae46a343dc724',
  '0010_announcements.sql': '6242e17710a2b411',
  '0011_notifications.sql': '6aadc1539230b049',
  '0012_check_ins.sql': '019bf73f09bde614',
  '0013_imports.sql': 'df01721163a96170',
};

it.each(Object.entries(checksumByReleasedMigration))(
  'the released migration %s is unchanged',
  async (fileName, expectedChecksum) => {
    const sql = await readFile(new URL(`../../../migrations/${fileName}`, import.meta.url));

    expect(createHash('sha256').update(sql).digest('hex').slice(0, 16)).toBe(expectedChecksum);
  },
);
