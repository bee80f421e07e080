const en = {
  edit: 'Edit profile',
  addPhone: 'Add your number',
  addBio: 'Introduce yourself to the campus',
  phoneHint: 'Only you and admins can see it.',
  bioHint: 'Everyone on campus can see it.',
  managedFieldsNotice:
    'To change your name, member number, email or unit, contact campus administration.',
  photo: {
    change: 'Change photo',
    saved: 'Photo saved',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeMessage: 'Other members will see your initials instead.',
    removed: 'Photo removed',
  },
  records: 'My records',
  transcript: 'Transcript',
  transcriptDescription: 'Grades, IPS and IPK',
  activityHistoryDescription: 'Attendance and certificates',
  pendingWrites: {
    none: 'Everything has been sent',
    waiting: 'Waiting to be sent',
    refused: 'Some need your attention',
  },
  settings: 'Settings',
  language: 'Language',
  languages: { system: 'System', id: 'Indonesia', en: 'English' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Sivitas version {{version}}',
  signOut: {
    label: 'Sign out',
    title: 'Sign out of Sivitas?',
    message:
      'Your courses and files will no longer be on this phone. Signing in again needs a connection.',
    cancel: 'Stay signed in',
    unsentTitle_one: '{{count}} change has not been sent',
    unsentTitle_other: '{{count}} changes have not been sent',
    unsentMessage:
      'Unsent changes stay on this phone until you sign in on it again. Nobody else can see or send them.',
  },
};

const id: typeof en = {
  edit: 'Ubah profil',
  addPhone: 'Tambahkan nomor Anda',
  addBio: 'Perkenalkan diri Anda',
  phoneHint: 'Hanya Anda dan admin yang dapat melihatnya.',
  bioHint: 'Seluruh warga kampus dapat melihatnya.',
  managedFieldsNotice:
    'Untuk mengubah nama, NIM/NIP, email, atau unit, hubungi administrasi kampus.',
  photo: {
    change: 'Ganti foto',
    saved: 'Foto disimpan',
    remove: 'Hapus foto',
    removeTitle: 'Hapus foto Anda?',
    removeMessage: 'Anggota lain akan melihat inisial nama Anda.',
    removed: 'Foto dihapus',
  },
  records: 'Data saya',
  transcript: 'Transkrip',
  transcriptDescription: 'Nilai, IPS, dan IPK',
  activityHistoryDescription: 'Kehadiran dan sertifikat',
  pendingWrites: {
    none: 'Semua sudah terkirim',
    waiting: 'Menunggu dikirim',
    refused: 'Ada yang perlu Anda periksa',
  },
  settings: 'Pengaturan',
  language: 'Bahasa',
  languages: { system: 'Sistem', id: 'Indonesia', en: 'English' },
  theme: 'Tema',
  themes: { system: 'Sistem', light: 'Terang', dark: 'Gelap' },
  version: 'Sivitas versi {{version}}',
  signOut: {
    label: 'Keluar',
    title: 'Keluar dari Sivitas?',
    message:
      'Data kuliah dan berkas Anda tidak lagi tersimpan di ponsel ini. Untuk masuk lagi, Anda memerlukan koneksi.',
    cancel: 'Tetap masuk',
    unsentTitle_one: '{{count}} perubahan belum terkirim',
    unsentTitle_other: '{{count}} perubahan belum terkirim',
    unsentMessage:
      'Perubahan itu tetap di ponsel ini sampai Anda masuk lagi di sini. Orang lain tidak dapat melihat atau mengirimnya.',
  },
};

export const profile = { en, id };
