import type { ColumnDefinition } from './table/header';

// Headers match without case, spaces or punctuation, so `Member number` also covers `memberNumber`.

export const STUDENT_NUMBER_HEADERS = [
  'NIM',
  'NPM',
  'NRP',
  'Nomor Induk Mahasiswa',
  'Student number',
] as const;
const COURSE_CODE_HEADERS = [
  'Kode MK',
  'Kode Mata Kuliah',
  'Kode Matkul',
  'Course code',
  'Course ID',
  'Kode',
  'Code',
] as const;
const SECTION_NAME_HEADERS = ['Kelas', 'Nama Kelas', 'Section', 'Section name', 'Class'] as const;
const UNIT_HEADERS = [
  'Program Studi',
  'Prodi',
  'Nama Prodi',
  'Unit',
  'Study program',
  'Unit Kerja',
  'Jurusan',
  'Department',
  'Fakultas',
  'Faculty',
] as const;

const termColumn: ColumnDefinition<'term'> = {
  field: 'term',
  headers: ['Semester', 'Term', 'Term name', 'Term ID'],
};
const courseColumn: ColumnDefinition<'course'> = {
  field: 'course',
  headers: [...COURSE_CODE_HEADERS, 'Course'],
  isKey: true,
};
export const studentColumn: ColumnDefinition<'student'> = {
  field: 'student',
  headers: [
    ...STUDENT_NUMBER_HEADERS,
    'NIM/NIP',
    'Nomor Induk',
    'Member number',
    'Student member number',
    'Student ID',
    'Student',
  ],
  isKey: true,
};
export const fullNameColumn: ColumnDefinition<'fullName'> = {
  field: 'fullName',
  headers: [
    'Nama Lengkap',
    'Full name',
    'Nama',
    'Name',
    'Nama Mahasiswa',
    'Student name',
    'Nama Dosen',
    'Nama Pegawai',
  ],
};

export type MemberField =
  'memberNumber' | 'fullName' | 'email' | 'role' | 'unit' | 'active' | 'canOrganize';
export const memberColumns: ColumnDefinition<MemberField>[] = [
  {
    field: 'memberNumber',
    headers: [
      'NIM/NIP',
      'NIP/NIM',
      'NPM/NIP',
      'Member number',
      'Nomor Induk',
      'No Induk',
      'Nomor Anggota',
      ...STUDENT_NUMBER_HEADERS,
      'NIP',
      'Staff number',
      'NIDN',
    ],
    isKey: true,
    mergesColumns: true,
  },
  fullNameColumn,
  { field: 'email', headers: ['Email', 'Email Kampus', 'Alamat Email', 'Email address', 'Surel'] },
  { field: 'role', headers: ['Peran', 'Role'] },
  { field: 'unit', headers: [...UNIT_HEADERS] },
  { field: 'active', headers: ['Aktif', 'Status Aktif', 'Active'] },
  { field: 'canOrganize', headers: ['Penyelenggara', 'Can organize'] },
];

export type CourseField = 'code' | 'title' | 'credits' | 'unit';
export const courseColumns: ColumnDefinition<CourseField>[] = [
  { field: 'code', headers: [...COURSE_CODE_HEADERS], isKey: true },
  {
    field: 'title',
    headers: [
      'Mata Kuliah',
      'Nama Mata Kuliah',
      'Nama MK',
      'Nama Matkul',
      'Title',
      'Course title',
      'Course name',
      'Course',
      'Nama',
      'Name',
    ],
  },
  { field: 'credits', headers: ['SKS', 'Jumlah SKS', 'Bobot SKS', 'Credits'] },
  { field: 'unit', headers: [...UNIT_HEADERS] },
];

export type SectionField =
  | 'term'
  | 'course'
  | 'name'
  | 'lecturer'
  | 'capacity'
  | 'weekday'
  | 'start'
  | 'end'
  | 'timeRange'
  | 'room';
export const sectionColumns: ColumnDefinition<SectionField>[] = [
  termColumn,
  courseColumn,
  { field: 'name', headers: [...SECTION_NAME_HEADERS, 'Name'], isKey: true },
  {
    field: 'lecturer',
    headers: [
      'NIP Dosen',
      'NIP',
      'NIM/NIP',
      'Lecturer number',
      'Lecturer member number',
      'Lecturer ID',
      'Member number',
      'NIDN',
      'Dosen',
      'Dosen Pengampu',
      'Lecturer',
    ],
  },
  { field: 'capacity', headers: ['Kuota', 'Kapasitas', 'Daya Tampung', 'Capacity'] },
  { field: 'weekday', headers: ['Hari', 'Day', 'Weekday'] },
  { field: 'start', headers: ['Jam Mulai', 'Mulai', 'Waktu Mulai', 'Start', 'Start time'] },
  { field: 'end', headers: ['Jam Selesai', 'Selesai', 'Waktu Selesai', 'End', 'End time'] },
  { field: 'timeRange', headers: ['Jam', 'Waktu', 'Pukul', 'Time'] },
  { field: 'room', headers: ['Ruang', 'Ruangan', 'Room'] },
];

export type EnrollmentField = 'term' | 'student' | 'course' | 'section';
export const enrollmentColumns: ColumnDefinition<EnrollmentField>[] = [
  termColumn,
  studentColumn,
  courseColumn,
  { field: 'section', headers: [...SECTION_NAME_HEADERS, 'Section ID'], isKey: true },
];
