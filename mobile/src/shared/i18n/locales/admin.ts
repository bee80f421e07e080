const en = {
  activeTerm: 'Active term',
  termWeek: 'week {{weekNumber}} of {{weekCount}}',
  termStarts: 'starts {{date}}',
  termEnded: 'ended {{date}}',
  figures: {
    members_one: 'Member',
    members_other: 'Members',
    sections_one: 'Section',
    sections_other: 'Sections',
    seatsFilled: 'Seats filled',
  },
  manage: 'Manage',
  records: 'Records',
  tools: {
    members: { title: 'Members', description: 'Roles, units and access' },
    terms: { title: 'Terms', description: 'Dates and the active term' },
    courses: { title: 'Courses', description: 'Sections, lecturers and rooms' },
    enrollments: { title: 'Enrollments', description: 'Add or remove students' },
    announcement: { title: 'Campus announcement', description: 'Post to all members' },
    import: { title: 'Import', description: 'From Excel or CSV' },
    gradeExport: { title: 'Grade export', description: 'A term’s grades as a spreadsheet' },
    auditLog: { title: 'Audit log', description: 'Who changed what, and when' },
  },
  setup: {
    title: 'Set up your campus',
    progress: '{{completedCount}} of {{stepCount}} steps done',
    done: 'Done',
    next: 'Start',
    steps: {
      term: { title: 'Create a term', description: 'The first one becomes active' },
      members: { title: 'Add members', description: 'Your lecturers and students' },
      course: { title: 'Create a course', description: 'Its code, title and credits' },
      section: { title: 'Open a section', description: 'Its lecturer, schedule and room' },
      enrollment: { title: 'Enroll students', description: 'The section joins their timetable' },
    },
  },
};

const id: typeof en = {
  activeTerm: 'Semester aktif',
  termWeek: 'minggu ke-{{weekNumber}} dari {{weekCount}}',
  termStarts: 'mulai {{date}}',
  termEnded: 'berakhir {{date}}',
  figures: {
    members_one: 'Anggota',
    members_other: 'Anggota',
    sections_one: 'Kelas',
    sections_other: 'Kelas',
    seatsFilled: 'Kuota terisi',
  },
  manage: 'Kelola',
  records: 'Data',
  tools: {
    members: { title: 'Anggota', description: 'Peran, unit, dan akses' },
    terms: { title: 'Semester', description: 'Tanggal dan semester aktif' },
    courses: { title: 'Mata kuliah', description: 'Kelas, dosen, dan ruang' },
    enrollments: { title: 'Peserta kelas', description: 'Tambah atau keluarkan mahasiswa' },
    announcement: { title: 'Pengumuman kampus', description: 'Kirim ke semua anggota' },
    import: { title: 'Impor', description: 'Dari Excel atau CSV' },
    gradeExport: { title: 'Ekspor nilai', description: 'Nilai satu semester dalam satu berkas' },
    auditLog: { title: 'Log audit', description: 'Siapa mengubah apa, dan kapan' },
  },
  setup: {
    title: 'Siapkan kampus Anda',
    progress: '{{completedCount}} dari {{stepCount}} langkah selesai',
    done: 'Selesai',
    next: 'Mulai',
    steps: {
      term: { title: 'Buat semester', description: 'Semester pertama langsung aktif' },
      members: { title: 'Tambah anggota', description: 'Dosen dan mahasiswa' },
      course: { title: 'Buat mata kuliah', description: 'Kode, nama, dan SKS' },
      section: { title: 'Buka kelas', description: 'Dosen, jadwal, dan ruang' },
      enrollment: {
        title: 'Daftarkan mahasiswa',
        description: 'Kelas masuk ke jadwal kuliah mereka',
      },
    },
  },
};

export const admin = { en, id };
