const en = {
  add: 'Add material',
  added: 'Material added',
  title: 'Title',
  titleHint: 'Students see this in the list.',
  upload: 'Upload',
  options: 'Options for {{title}}',
  remove: 'Remove material',
  removeTitle: 'Remove this material?',
  removeMessage: 'Students will no longer be able to open “{{title}}”. This cannot be undone.',
  removed: 'Material removed',
  emptyTitle: 'No materials yet',
  emptyLecturer: 'Share slides, readings or a photo of the whiteboard with the class.',
  emptyStudent: 'Slides and readings appear here once your lecturer shares them.',
};

const id: typeof en = {
  add: 'Tambah materi',
  added: 'Materi ditambahkan',
  title: 'Judul',
  titleHint: 'Mahasiswa melihat judul ini di daftar materi.',
  upload: 'Unggah',
  options: 'Opsi untuk {{title}}',
  remove: 'Hapus materi',
  removeTitle: 'Hapus materi ini?',
  removeMessage:
    'Mahasiswa tidak bisa lagi membuka “{{title}}”. Tindakan ini tidak dapat dibatalkan.',
  removed: 'Materi dihapus',
  emptyTitle: 'Belum ada materi',
  emptyLecturer: 'Bagikan slide, bahan bacaan, atau foto papan tulis kepada kelas.',
  emptyStudent: 'Slide dan bahan bacaan muncul di sini setelah dibagikan dosen.',
};

export const materials = { en, id };
