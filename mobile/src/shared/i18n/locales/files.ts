const en = {
  attachTitle: 'Attach a file',
  imageTitle: 'Choose an image',
  attachmentLimits: 'PDF, JPG or PNG, up to 20 MB',
  sources: { document: 'Choose a file', library: 'Photo library', camera: 'Take a photo' },
  tooLargeTitle: 'This file is too large',
  tooLargeMessage: '{{name}} is {{size}}. The limit is 20 MB.',
  unreadableTitle: 'This file cannot be used',
  unreadableMessage: 'The phone could not read it. Choose another one.',
  deniedTitle: { library: 'Photo access is off', camera: 'Camera access is off' },
  deniedMessage: {
    library: 'To attach a photo, open Settings and allow Sivitas to use Photos.',
    camera: 'To take a photo, open Settings and allow Sivitas to use the Camera.',
  },
  openSettings: 'Open Settings',
  uploading: 'Uploading',
  downloading: 'Downloading',
  uploadFailed: 'The upload did not finish',
  downloadFailed: 'The download did not finish',
  noViewerTitle: 'No app can open this file',
  noViewerMessage: 'Install an app for this type of file, or save it to open elsewhere.',
  saveFile: 'Save file',
  saved: 'File saved',
};

const id: typeof en = {
  attachTitle: 'Lampirkan berkas',
  imageTitle: 'Pilih gambar',
  attachmentLimits: 'PDF, JPG, atau PNG, maksimal 20 MB',
  sources: { document: 'Pilih berkas', library: 'Galeri foto', camera: 'Ambil foto' },
  tooLargeTitle: 'Berkas terlalu besar',
  tooLargeMessage: '{{name}} berukuran {{size}}. Batasnya 20 MB.',
  unreadableTitle: 'Berkas ini tidak dapat dipakai',
  unreadableMessage: 'Ponsel gagal membacanya. Pilih berkas lain.',
  deniedTitle: { library: 'Akses foto nonaktif', camera: 'Akses kamera nonaktif' },
  deniedMessage: {
    library: 'Untuk melampirkan foto, buka Pengaturan dan izinkan Sivitas mengakses Foto.',
    camera: 'Untuk mengambil foto, buka Pengaturan dan izinkan Sivitas memakai Kamera.',
  },
  openSettings: 'Buka Pengaturan',
  uploading: 'Mengunggah',
  downloading: 'Mengunduh',
  uploadFailed: 'Unggahan belum selesai',
  downloadFailed: 'Unduhan belum selesai',
  noViewerTitle: 'Tidak ada aplikasi untuk berkas ini',
  noViewerMessage:
    'Pasang aplikasi untuk jenis berkas ini, atau simpan untuk dibuka di tempat lain.',
  saveFile: 'Simpan berkas',
  saved: 'Berkas disimpan',
};

export const files = { en, id };
