export interface CurriculumEntry {
  code: string;
  title: string;
  credits: number;
  className: string;
  /** 0 is the test lecturer. Higher numbers are the other lecturers. */
  lecturerIndex: number;
  /** Weekday, start, end and room. */
  meetings: [number, string, string, string][];
  /** Taken by the management students and not by the test student's class. */
  isGraduate?: boolean;
}

/** The active term first, then the two before it. */
export const curriculumByTerm: CurriculumEntry[][] = [
  [
    {
      code: 'IF2110',
      title: 'Struktur Data',
      credits: 3,
      className: 'A',
      lecturerIndex: 0,
      meetings: [[2, '08:00', '10:30', 'Gedung B 204']],
    },
    {
      code: 'IF2140',
      title: 'Basis Data',
      credits: 4,
      className: 'B',
      lecturerIndex: 0,
      meetings: [
        [2, '13:00', '14:40', 'Lab Komputasi 2'],
        [4, '08:00', '09:40', 'Gedung B 201'],
      ],
    },
    {
      code: 'MA1201',
      title: 'Kalkulus II',
      credits: 4,
      className: 'D',
      lecturerIndex: 1,
      meetings: [
        [1, '07:30', '09:10', 'Gedung A 101'],
        [3, '14:00', '15:40', 'Gedung A 101'],
      ],
    },
    {
      code: 'IF2130',
      title: 'Sistem Operasi',
      credits: 3,
      className: 'A',
      lecturerIndex: 2,
      meetings: [[1, '13:00', '15:30', 'Gedung B 305']],
    },
    {
      code: 'MA2121',
      title: 'Aljabar Linear',
      credits: 3,
      className: 'A',
      lecturerIndex: 1,
      meetings: [[4, '10:00', '12:30', 'Gedung A 203']],
    },
    {
      code: 'KU1021',
      title: 'Bahasa Inggris',
      credits: 2,
      className: 'C',
      lecturerIndex: 3,
      meetings: [[3, '10:00', '11:40', 'Gedung C 110']],
    },
    {
      code: 'IF3280',
      title: 'Etika Profesi',
      credits: 2,
      className: 'A',
      lecturerIndex: 0,
      meetings: [[5, '07:30', '09:10', 'Aula Timur']],
    },
    {
      code: 'MM5101',
      title: 'Manajemen Strategis',
      credits: 3,
      className: 'A',
      lecturerIndex: 4,
      isGraduate: true,
      meetings: [
        [5, '18:30', '21:00', 'Pascasarjana 2.1'],
        [6, '08:00', '10:30', 'Pascasarjana 2.1'],
      ],
    },
  ],
  [
    {
      code: 'IF1210',
      title: 'Algoritma dan Pemrograman',
      credits: 4,
      className: 'A',
      lecturerIndex: 0,
      meetings: [[1, '08:00', '11:20', 'Lab Komputasi 1']],
    },
    {
      code: 'IF1220',
      title: 'Matematika Diskret',
      credits: 3,
      className: 'B',
      lecturerIndex: 1,
      meetings: [[2, '10:00', '12:30', 'Gedung A 203']],
    },
    {
      code: 'IF1230',
      title: 'Organisasi Komputer',
      credits: 3,
      className: 'A',
      lecturerIndex: 2,
      meetings: [[4, '13:00', '15:30', 'Gedung B 305']],
    },
  ],
  [
    {
      code: 'MA1101',
      title: 'Kalkulus I',
      credits: 4,
      className: 'D',
      lecturerIndex: 1,
      meetings: [[1, '07:30', '10:50', 'Gedung A 101']],
    },
    {
      code: 'IF1100',
      title: 'Pengantar Informatika',
      credits: 2,
      className: 'A',
      lecturerIndex: 0,
      meetings: [[3, '10:00', '11:40', 'Aula Timur']],
    },
    {
      code: 'KU1011',
      title: 'Bahasa Indonesia',
      credits: 2,
      className: 'C',
      lecturerIndex: 3,
      meetings: [[5, '08:00', '09:40', 'Gedung C 110']],
    },
  ],
];
