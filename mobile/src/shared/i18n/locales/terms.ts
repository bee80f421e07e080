const en = {
  title: 'Terms',
  active: 'Active',
  phases: {
    upcoming: 'Not started',
    running: 'Week {{weekNumber}} of {{weekCount}}',
    ended: 'Ended',
  },
  emptyTitle: 'No terms yet',
  emptyMessage: 'A term holds the sections and enrollments of one semester.',
  create: 'Create term',
  newTitle: 'New term',
  editTitle: 'Edit term',
  created: 'Term created',
  name: 'Name',
  nameHint: 'For example, 2026/2027 Genap.',
  startDate: 'First day',
  endDate: 'Last day',
  datesNotice: 'Classes appear on timetables only between these dates.',
  activate: 'Set as active',
  activateTitle: 'Make {{name}} the active term?',
  activateMessage:
    'Everyone’s courses and timetable switch to it. The previous term stays readable.',
  activated: '{{name}} is now active',
};

const id: typeof en = {
  title: 'Semester',
  active: 'Aktif',
  phases: {
    upcoming: 'Belum dimulai',
    running: 'Minggu ke-{{weekNumber}} dari {{weekCount}}',
    ended: 'Sudah berakhir',
  },
  emptyTitle: 'Belum ada semester',
  emptyMessage: 'Semester memuat kelas dan pesertanya selama satu periode kuliah.',
  create: 'Buat semester',
  newTitle: 'Semester baru',
  editTitle: 'Ubah semester',
  created: 'Semester dibuat',
  name: 'Nama',
  nameHint: 'Misalnya, 2026/2027 Genap.',
  startDate: 'Tanggal mulai',
  endDate: 'Tanggal selesai',
  datesNotice: 'Kelas hanya muncul di jadwal kuliah di antara kedua tanggal ini.',
  activate: 'Jadikan aktif',
  activateTitle: 'Jadikan {{name}} semester aktif?',
  activateMessage:
    'Mata kuliah dan jadwal semua anggota beralih ke semester ini. Semester sebelumnya tetap dapat dibaca.',
  activated: '{{name}} kini aktif',
};

export const terms = { en, id };
