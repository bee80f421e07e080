export interface AnnouncementText {
  /** Omitted for a campus announcement. */
  courseTitle?: string;
  hoursAgo: number;
  title: string;
  body: string;
  isEmailed?: boolean;
}

export const announcementTexts: AnnouncementText[] = [
  {
    hoursAgo: 3,
    courseTitle: 'Basis Data',
    title: 'Bawa laptop untuk praktikum SQL',
    body: 'Pertemuan berikutnya diisi praktikum join dan subquery. Pasang PostgreSQL sebelum kelas dimulai; panduannya ada di https://lab.nusantara.example/basis-data\n\nYang tidak memiliki laptop dapat memakai komputer Lab Komputasi 2.',
  },
  {
    hoursAgo: 24,
    title: 'Jadwal Ujian Tengah Semester',
    body: 'UTS berlangsung pada pekan ke-8. Bawa KTM dan hadir 15 menit lebih awal.\n\nJadwal dan ruang: https://akademik.nusantara.example/uts',
    isEmailed: true,
  },
  {
    hoursAgo: 49,
    courseTitle: 'Kalkulus II',
    title: 'Kuis integral lipat diundur sepekan',
    body: 'Kuis diundur agar kita sempat membahas koordinat polar. Materinya tetap Bab 13.1 sampai 13.4, dan kalkulator tidak diperbolehkan.',
  },
  {
    hoursAgo: 4 * 24,
    title: 'Pendaftaran Beasiswa Prestasi dibuka',
    body: 'Mahasiswa semester 3 ke atas dengan IPK minimal 3,25 dapat mendaftar sampai akhir bulan depan.\n\nBerkas yang diperlukan:\n1. Transkrip sementara\n2. Surat rekomendasi dosen wali\n3. Esai 500 kata\n\nPertanyaan dapat dikirim ke beasiswa@nusantara.example',
  },
  {
    hoursAgo: 6 * 24,
    courseTitle: 'Struktur Data',
    title: 'Responsi tambahan: pohon AVL',
    body: 'Asisten membuka responsi setiap Rabu pukul 16.00 di Gedung B 204. Kehadiran tidak wajib, tetapi dianjurkan sebelum UTS.',
  },
  {
    hoursAgo: 9 * 24,
    courseTitle: 'Basis Data',
    title: 'Pembagian kelompok tugas besar',
    body: 'Bentuk kelompok berisi 3 sampai 4 orang, lalu tuliskan nama anggota dan studi kasus pilihan di tab Diskusi.',
  },
  {
    hoursAgo: 13 * 24,
    title: 'Perpustakaan buka sampai pukul 21.00',
    body: 'Perpustakaan Pusat kini buka Senin sampai Jumat pukul 07.30–21.00 dan Sabtu pukul 08.00–15.00. Ruang diskusi dapat dipesan di meja layanan.',
  },
  {
    hoursAgo: 27 * 24,
    courseTitle: 'Basis Data',
    title: 'Kontrak kuliah dan buku acuan',
    body: 'Kehadiran minimal 75%. Rencana pembelajaran semester dan daftar buku acuan tersedia di tab Materi.',
  },
];

export const groupAnnouncementText: AnnouncementText = {
  hoursAgo: 3 * 24 + 1,
  title: 'Kumpul rutin pindah ke perpustakaan',
  body: 'Mulai pekan ini kita berkumpul di ruang diskusi lantai 2 Perpustakaan Pusat. Jamnya tetap, ya.',
};
