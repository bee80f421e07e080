import { insertMember, type Campus, type TestMember } from '@sivitas/server/testing/factories';
import { testLogins, type TestLoginName } from '../testLogins';
import { getCyclicItem } from './random';

const CLASSMATE_NAMES = [
  'Bagas Saputra',
  'I Made Wirawan',
  'Maria Simanjuntak',
  "Siti Nur'aini",
  'Sutarno',
  'Yohanes Kogoya',
  'Zahra Amalia',
];
const GIVEN_NAMES =
  `Aditya Bunga Citra Dani Eka Fajar Gita Hafiz Intan Joko Kirana Lukman Mega Naufal
  Putri Rizky Salsa Teguh Wulan Bima Cahya Dian Erlangga Farah Galih Hana Ilham Jihan Kevin Laila
  Miftah Nabila Oktavia Panji Qonita Ratna Satria Tiara Umar Vina Wahyu Yusuf Zaki Agung Alya
  Amanda Andika Arif Bella Dinda Fitri Gilang Hesti Indra Melati Niken Rangga Sekar Yoga`.split(
    /\s+/,
  );
const FAMILY_NAMES =
  'Nugroho Siregar Maharani Hidayat Tanjung Permata Lubis Kusuma Pattiasina Santoso Ramadhan Halim Nasution'.split(
    ' ',
  );
const OTHER_UNITS = ['Arsitektur', 'Farmasi', 'Ilmu Hukum', 'Magister Manajemen', 'Matematika'];

const OTHER_LECTURERS = [
  ['Prof. Hendra Wijaya', 'Matematika'],
  ['Dr. Renée Tampubolon, S.T., M.T.', 'Teknik Informatika'],
  ['Laras Kinanti, S.S., M.Hum.', 'Pusat Bahasa'],
  ['Dr. Ahmad Fauzi, S.E., M.M.', 'Magister Manajemen'],
];

export interface SeedMembers {
  student: TestMember;
  organizer: TestMember;
  lecturer: TestMember;
  admin: TestMember;
  /** Active while the seed runs, and deactivated at its end. */
  formerMember: TestMember;
  /** 36 students who share their sections with `student`, `organizer` and `formerMember`. */
  classmates: TestMember[];
  /** 120 students of other units. */
  otherStudents: TestMember[];
  otherLecturers: TestMember[];
}

function generateName(index: number): string {
  return `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`;
}

export function insertTestLogin(
  campus: Campus,
  loginName: TestLoginName,
  columns: Parameters<typeof insertMember>[1],
): Promise<TestMember> {
  const { email, fullName } = testLogins[loginName];
  return insertMember(campus, { email, fullName, ...columns });
}

async function insertMembers(
  campus: Campus,
  rows: { memberNumber: string }[],
): Promise<TestMember[]> {
  const members: TestMember[] = [];
  for (const row of rows) {
    const email = `${row.memberNumber}@${campus.institution.ssoDomain}`;
    // The local provider's subject is the email, so these members can still sign in.
    members.push(await insertMember(campus, { email, ssoSubject: email, ...row }));
  }
  return members;
}

export async function seedMembers(campus: Campus): Promise<SeedMembers> {
  await insertTestLogin(campus, 'newStudent', { memberNumber: '13526001' });
  return {
    student: await insertTestLogin(campus, 'student', {
      memberNumber: '13525014',
      phone: '+62 812 0000 0014',
      bio: 'Angkatan 2025. Suka basis data, desain antarmuka, dan bulu tangkis.',
    }),
    organizer: await insertTestLogin(campus, 'organizer', {
      memberNumber: '13525008',
      canOrganize: true,
      bio: 'Ketua divisi acara HMIF.',
    }),
    lecturer: await insertTestLogin(campus, 'lecturer', {
      memberNumber: '197804122005012001',
      role: 'lecturer',
      bio: 'Meneliti sistem basis data. Konsultasi setiap Rabu pukul 13.00 di Gedung B 310.',
    }),
    admin: await insertTestLogin(campus, 'admin', {
      memberNumber: '198507232010122002',
      role: 'admin',
      unit: 'Biro Akademik',
    }),
    formerMember: await insertTestLogin(campus, 'formerMember', { memberNumber: '13525019' }),
    classmates: await insertMembers(
      campus,
      Array.from({ length: 36 }, (_item, index) => ({
        memberNumber: String(13525027 + index * 3),
        fullName: CLASSMATE_NAMES[index] ?? generateName(index),
      })),
    ),
    otherStudents: await insertMembers(
      campus,
      Array.from({ length: 120 }, (_item, index) => ({
        memberNumber: String(15225001 + index),
        fullName: generateName(index + 36),
        unit: getCyclicItem(OTHER_UNITS, index),
      })),
    ),
    otherLecturers: await insertMembers(
      campus,
      OTHER_LECTURERS.map(([fullName, unit], index) => ({
        memberNumber: `19800101200801100${index}`,
        fullName,
        unit,
        role: 'lecturer',
      })),
    ),
  };
}
