const en = {
  headings: {
    announcement: 'Campus announcement',
    activity_cancelled: 'Activity cancelled',
    activity_changed: 'Activity changed',
    activity_reminder: 'Reminder',
    activity_message: 'Message from the organizer',
    waitlist_promoted: 'You have a seat',
    grades_published: 'Grades published',
  },
  bodies: {
    activity_cancelled: 'The organizer has cancelled this activity. You don’t need to do anything.',
    activity_changed: 'The organizer has changed the time or place of this activity.',
    activity_reminder: 'An activity that you registered for is coming up.',
    waitlist_promoted:
      'A seat opened up, and you are now registered. If you can’t attend, cancel in the app so that the next person gets it.',
    grades_published: 'Your grades for this course are ready. Open Sivitas to see them.',
  },
  fields: { time: 'Time', place: 'Place' },
  from: 'From',
  previously: 'Previously',
  openApp: 'Open in Sivitas',
  openAppHint: 'Open this link on a phone that has the Sivitas app.',
  footer: 'Sivitas sent this automatic message on behalf of',
};

const id: typeof en = {
  headings: {
    announcement: 'Pengumuman kampus',
    activity_cancelled: 'Kegiatan dibatalkan',
    activity_changed: 'Perubahan kegiatan',
    activity_reminder: 'Pengingat',
    activity_message: 'Pesan dari penyelenggara',
    waitlist_promoted: 'Anda mendapat kursi',
    grades_published: 'Nilai diterbitkan',
  },
  bodies: {
    activity_cancelled:
      'Penyelenggara membatalkan kegiatan ini. Anda tidak perlu melakukan apa pun.',
    activity_changed: 'Penyelenggara mengubah waktu atau tempat kegiatan ini.',
    activity_reminder: 'Kegiatan yang Anda ikuti akan segera berlangsung.',
    waitlist_promoted:
      'Ada kursi kosong, dan Anda kini terdaftar. Jika berhalangan, batalkan lewat aplikasi agar kursi beralih ke peserta berikutnya.',
    grades_published:
      'Nilai Anda untuk mata kuliah ini sudah terbit. Buka Sivitas untuk melihatnya.',
  },
  fields: { time: 'Waktu', place: 'Tempat' },
  from: 'Dari',
  previously: 'Sebelumnya',
  openApp: 'Buka di Sivitas',
  openAppHint: 'Buka tautan ini di ponsel yang memiliki aplikasi Sivitas.',
  footer: 'Pesan otomatis ini dikirim Sivitas atas nama',
};

export const emailTexts = { en, id };
