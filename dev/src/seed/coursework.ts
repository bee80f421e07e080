import { HOUR_MS, MINUTE_MS } from '@sivitas/contract';
import type { TestFile } from '@sivitas/server/testing/apiClient';
import {
  insertAssignment,
  submitFile,
  uploadMaterial,
} from '@sivitas/server/testing/courseworkFactories';
import { pickInteger } from './random';
import { createDiagramPng, createTitledPdf } from './sampleFiles';
import type { SeedContext } from './seedContext';

const KILOBYTE = 1024;

/** Course, title, file name and the number of days ago. */
const MATERIALS: [string, string, string, number][] = [
  ['Basis Data', 'Rencana Pembelajaran Semester', 'RPS Basis Data.pdf', 35],
  ['Basis Data', 'Model relasional dan kunci', '02 Model relasional.pdf', 27],
  ['Basis Data', 'Contoh diagram ER perpustakaan', 'Diagram ER perpustakaan.png', 20],
  ['Basis Data', 'SQL: join dan agregasi', '04 SQL lanjutan.pdf', 12],
  ['Basis Data', 'Normalisasi: 1NF sampai BCNF', '05 Normalisasi.pdf', 3],
  ['Struktur Data', 'Senarai berantai, tumpukan, dan antrean', '03 Senarai.pdf', 18],
  ['Struktur Data', 'Pohon pencarian biner', '05 Pohon biner.pdf', 4],
  ['Kalkulus II', 'Integral lipat dua', 'Bab 4 Integral lipat.pdf', 6],
  ['Sistem Operasi', 'Penjadwalan proses', 'Penjadwalan proses.pdf', 9],
];

interface SampleAssignment {
  courseTitle: string;
  title: string;
  description: string;
  dueDayOffset: number;
  hasTestStudentSubmitted: boolean;
  submittedClassmateCount: number;
  scoredCount: number;
}

const ASSIGNMENTS: SampleAssignment[] = [
  {
    courseTitle: 'Basis Data',
    title: 'Diagram ER perpustakaan',
    description:
      'Rancang diagram ER untuk perpustakaan kampus, lengkap dengan kunci dan kardinalitas setiap relasi.',
    dueDayOffset: -9,
    hasTestStudentSubmitted: true,
    submittedClassmateCount: 33,
    scoredCount: 28,
  },
  {
    courseTitle: 'Basis Data',
    title: 'Normalisasi skema',
    description:
      'Normalisasikan tabel transaksi koperasi pada slide 18 hingga BCNF.\n\nTuliskan setiap ketergantungan fungsional, lalu jelaskan alasan setiap dekomposisi. Kumpulkan satu berkas PDF, paling banyak 4 halaman.',
    dueDayOffset: 0,
    hasTestStudentSubmitted: false,
    submittedClassmateCount: 6,
    scoredCount: 0,
  },
  {
    courseTitle: 'Basis Data',
    title: 'Proposal proyek akhir',
    description: 'Jelaskan masalah, calon pengguna, dan rancangan awal basis data proyek Anda.',
    dueDayOffset: 12,
    hasTestStudentSubmitted: true,
    submittedClassmateCount: 1,
    scoredCount: 0,
  },
  {
    courseTitle: 'Kalkulus II',
    title: 'Latihan integral lipat',
    description: 'Kerjakan soal 4.1 sampai 4.8. Foto tulisan tangan boleh, asalkan terbaca jelas.',
    dueDayOffset: 3,
    hasTestStudentSubmitted: false,
    submittedClassmateCount: 3,
    scoredCount: 0,
  },
];

function createSampleFile(fileName: string, title: string): TestFile {
  if (fileName.endsWith('.png')) return createDiagramPng(fileName);
  return createTitledPdf(fileName, title, pickInteger(fileName, 60, 480) * KILOBYTE);
}

async function seedAssignment(context: SeedContext, sample: SampleAssignment): Promise<void> {
  const { title, description, dueDayOffset, scoredCount } = sample;
  const submitters = context.members.classmates.slice(0, sample.submittedClassmateCount);
  if (sample.hasTestStudentSubmitted) submitters.unshift(context.members.student);
  const { id: sectionId, lecturer } = context.getSection(sample.courseTitle);
  const dueAt = context.getTimestampAt(dueDayOffset, '23:59');
  const { id } = await insertAssignment(context.campus, { sectionId, title, description, dueAt });
  const latestOnTimeMs = Math.min(Date.parse(dueAt), context.now.getTime());

  for (const [index, student] of submitters.entries()) {
    const fileName = `${student.memberNumber} ${title}.pdf`;
    const isLate = dueDayOffset < 0 && index % 10 === 3;
    const offsetMs = HOUR_MS + pickInteger(fileName, 0, 2400) * MINUTE_MS;
    context.clock.setTime(new Date(latestOnTimeMs + (isLate ? offsetMs : -offsetMs)));
    const { body } = await submitFile(student, id, { file: createSampleFile(fileName, title) });
    if (index < scoredCount) {
      await lecturer.api.patch(`/submissions/${body.id}`, { score: pickInteger(fileName, 68, 96) });
    }
  }
}

export async function seedCoursework(context: SeedContext): Promise<void> {
  for (const [courseTitle, title, fileName, daysAgo] of MATERIALS) {
    const { id, lecturer } = context.getSection(courseTitle);
    context.clock.setTime(context.getTimestampAt(-daysAgo, '15:10'));
    await uploadMaterial(lecturer, id, { title, file: createSampleFile(fileName, title) });
  }
  for (const sample of ASSIGNMENTS) await seedAssignment(context, sample);
}
