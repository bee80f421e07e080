const en = {
  title: 'Unsent changes',
  refusedCount: '{{writeCount, number}} not sent',
  waitingCount: '{{writeCount, number}} pending',
  emptyTitle: 'Everything is sent',
  emptyMessage:
    'Posts, attendance and check-ins made without a connection wait here until they sync.',
  kinds: {
    createThread: 'New thread',
    createPost: 'Post',
    openAttendanceSession: 'Attendance session',
    markAttendance: 'Attendance',
    checkIn: 'Check-in',
  },
  checkedIn: '{{name}}: checked in',
  checkInUndone: '{{name}}: check-in undone',
  refused: 'not sent',
  refusedNotice_one: '{{count, number}} change could not be sent',
  refusedNotice_other: '{{count, number}} changes could not be sent',
  blocked: 'Waits for a change that was not sent.',
  discard: 'Discard change',
  discardTitle: 'Discard this change?',
  discardMessage: 'It is removed from this phone and will not be sent.',
  discardDependents_one: '{{count, number}} change that depends on it is discarded too.',
  discardDependents_other: '{{count, number}} changes that depend on it are discarded too.',
};

const id: typeof en = {
  title: 'Perubahan belum terkirim',
  refusedCount: '{{writeCount, number}} gagal dikirim',
  waitingCount: '{{writeCount, number}} menunggu dikirim',
  emptyTitle: 'Semua sudah terkirim',
  emptyMessage: 'Kiriman dan presensi yang dibuat tanpa koneksi menunggu di sini sampai terkirim.',
  kinds: {
    createThread: 'Topik baru',
    createPost: 'Kiriman',
    openAttendanceSession: 'Sesi presensi',
    markAttendance: 'Presensi kuliah',
    checkIn: 'Presensi kegiatan',
  },
  checkedIn: '{{name}}: hadir',
  checkInUndone: '{{name}}: presensi dibatalkan',
  refused: 'Gagal dikirim',
  refusedNotice_one: '{{count, number}} perubahan gagal dikirim',
  refusedNotice_other: '{{count, number}} perubahan gagal dikirim',
  blocked: 'Menunggu perubahan lain yang gagal dikirim.',
  discard: 'Buang perubahan',
  discardTitle: 'Buang perubahan ini?',
  discardMessage: 'Perubahan ini dihapus dari ponsel dan tidak akan dikirim.',
  discardDependents_one: '{{count, number}} perubahan yang bergantung padanya ikut dibuang.',
  discardDependents_other: '{{count, number}} perubahan yang bergantung padanya ikut dibuang.',
};

export const pendingWrites = { en, id };
