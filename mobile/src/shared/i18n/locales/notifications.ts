const en = {
  title: 'Notifications',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Changes to your activities, new grades and group invitations appear here.',
  types: {
    activity_cancelled: 'Activity cancelled',
    activity_changed: 'Activity changed',
    activity_reminder: 'Coming up',
    activity_message: 'Organizer’s message',
    waitlist_promoted: 'You have a seat',
    grades_published: 'Grades published',
    group_invitation: 'Group invitation',
  },
  messages: {
    activity_cancelled: 'The organizer cancelled this activity.',
    waitlist_promoted: 'A seat opened up, and you are now registered.',
    grades_published: 'Your grades for this course are ready.',
    group_invitation: '{{name}} invited you to join.',
  },
  previousValue: 'Was: {{value}}',
  openActivity: 'Open activity',
};

const id: typeof en = {
  title: 'Notifikasi',
  emptyTitle: 'Belum ada notifikasi',
  emptyMessage: 'Perubahan kegiatan, nilai baru, dan undangan grup muncul di sini.',
  types: {
    activity_cancelled: 'Kegiatan dibatalkan',
    activity_changed: 'Perubahan kegiatan',
    activity_reminder: 'Segera berlangsung',
    activity_message: 'Pesan penyelenggara',
    waitlist_promoted: 'Anda mendapat kursi',
    grades_published: 'Nilai diterbitkan',
    group_invitation: 'Undangan grup',
  },
  messages: {
    activity_cancelled: 'Penyelenggara membatalkan kegiatan ini.',
    waitlist_promoted: 'Ada kursi kosong, dan Anda kini terdaftar.',
    grades_published: 'Nilai Anda untuk mata kuliah ini sudah terbit.',
    group_invitation: '{{name}} mengundang Anda bergabung.',
  },
  previousValue: 'Semula: {{value}}',
  openActivity: 'Buka kegiatan',
};

export const notifications = { en, id };
