const en = {
  appName: 'Sivitas',
  tagline: 'Classes, activities and people.\nYour whole campus in one place.',
  title: 'Sign in',
  subtitle: 'Use your campus account.',
  domainLabel: 'Institution domain',
  domainPlaceholder: 'kampus.ac.id',
  unknownDomain: 'No institution uses Sivitas with this domain.',
  continue: 'Continue',
  failed: 'Sign-in did not finish. Try again.',
  otherLanguage: 'Bahasa Indonesia',
};

const id: typeof en = {
  appName: 'Sivitas',
  tagline: 'Kuliah, kegiatan, dan komunitas.\nSeluruh kampus di satu tempat.',
  title: 'Masuk',
  subtitle: 'Gunakan akun kampus Anda.',
  domainLabel: 'Domain institusi',
  domainPlaceholder: 'kampus.ac.id',
  unknownDomain: 'Tidak ada institusi pengguna Sivitas dengan domain ini.',
  continue: 'Lanjutkan',
  failed: 'Belum berhasil masuk. Coba lagi.',
  otherLanguage: 'English',
};

export const auth = { en, id };
