const en = {
  course: 'Course',
  className: 'Class {{name}}',
  credits: '{{credits}} SKS',
  tabs: {
    overview: 'Overview',
    materials: 'Materials',
    announcements: 'Announcements',
    discussion: 'Discussion',
    assignments: 'Assignments',
    attendance: 'Attendance',
    grades: 'Grades',
  },
};

const id: typeof en = {
  course: 'Mata kuliah',
  className: 'Kelas {{name}}',
  credits: '{{credits}} SKS',
  tabs: {
    overview: 'Ringkasan',
    materials: 'Materi',
    announcements: 'Pengumuman',
    discussion: 'Diskusi',
    assignments: 'Tugas',
    attendance: 'Presensi',
    grades: 'Nilai',
  },
};

export const courses = { en, id };
