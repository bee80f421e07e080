import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ActivityInput } from '@sivitas/contract';
import { createUploadBody } from '@sivitas/server/testing/apiClient';
import { insertRegistration, type TestMember } from '@sivitas/server/testing/factories';
import type { SeedContext } from './seedContext';

interface SampleActivity extends Omit<ActivityInput, 'startAt' | 'endAt'> {
  schedule: [dayOffset: number, start: string, end: string];
  organizer: TestMember;
  coOrganizers?: TestMember[];
  registrants?: TestMember[];
  waitlist?: TestMember[];
  posterFileName?: string;
  status?: 'draft' | 'open' | 'cancelled';
}

function listSampleActivities({ members }: SeedContext): SampleActivity[] {
  const { student, organizer, lecturer, admin, classmates, otherStudents } = members;
  return [
    {
      title: 'Seminar Nasional AI dan Masa Depan Kerja',
      description:
        'Tiga praktisi membahas bagaimana kecerdasan buatan mengubah pekerjaan pertama para lulusan, dan keterampilan apa yang perlu disiapkan sejak sekarang.\n\nRegistrasi ulang dibuka 30 menit sebelum acara. Bawa kartu tanda mahasiswa.',
      category: 'seminar',
      place: 'Aula Barat',
      schedule: [3, '09:00', '12:00'],
      capacity: 150,
      certificatesEnabled: true,
      organizer,
      coOrganizers: classmates.slice(1, 4),
      registrants: [...classmates, ...otherStudents.slice(0, 102)],
    },
    {
      title: 'Festival Budaya Nusantara',
      description:
        'Pentas tari, musik daerah, dan bazar kuliner dari 24 paguyuban mahasiswa. Terbuka untuk seluruh sivitas akademika. Kenakan wastra daerahmu!',
      category: 'event',
      place: 'Lapangan Utama',
      schedule: [6, '16:00', '21:00'],
      organizer: admin,
      registrants: otherStudents.slice(30),
    },
    {
      title: 'Rapat Kerja HMIF',
      description:
        'Pemaparan program kerja setiap divisi, pembahasan anggaran, dan penetapan kalender kegiatan himpunan.',
      category: 'meeting',
      place: 'Student Center',
      schedule: [9, '19:00', '21:00'],
      capacity: 30,
      organizer,
      registrants: classmates.slice(0, 30),
      waitlist: [...classmates.slice(30, 32), student, ...classmates.slice(32)],
    },
    {
      title: 'Klinik Penulisan Proposal PKM',
      description:
        'Bawa draf proposal tim Anda dan dapatkan masukan langsung dari dosen pendamping serta finalis tahun lalu.',
      category: 'seminar',
      place: 'Perpustakaan Pusat',
      schedule: [12, '08:00', '15:00'],
      capacity: 60,
      certificatesEnabled: true,
      organizer: admin,
      coOrganizers: [lecturer],
      registrants: [student, organizer, ...otherStudents.slice(0, 21)],
    },
    {
      title: 'Donor Darah Dies Natalis',
      description:
        'Tidur cukup dan sarapan sebelum mendonor. Pemeriksaan kesehatan disediakan gratis.',
      category: 'event',
      place: 'Klinik Kampus',
      schedule: [12, '09:00', '13:00'],
      capacity: 200,
      organizer: admin,
      registrants: otherStudents.slice(60),
    },
    {
      title: 'Malam Apresiasi Seni',
      description: 'Pertunjukan akhir semester dari unit paduan suara, teater, dan sastra.',
      category: 'event',
      place: 'Teater Terbuka',
      schedule: [11, '19:00', '22:00'],
      capacity: 300,
      posterFileName: 'arts-night-poster.png',
      organizer: admin,
      registrants: [student, ...otherStudents.slice(40)],
    },
    {
      title: 'Lokakarya Git',
      description: 'Belajar branch, merge, dan pull request dari nol. Bawa laptop masing-masing.',
      category: 'seminar',
      place: 'Lab Komputasi 2',
      schedule: [17, '15:30', '18:00'],
      capacity: 40,
      organizer,
      status: 'draft',
    },
    {
      title: 'Turnamen Futsal Antarangkatan',
      description: 'Delapan tim bertanding dengan sistem gugur.',
      category: 'event',
      place: 'GOR Kampus',
      schedule: [20, '15:00', '20:00'],
      capacity: 80,
      organizer,
      registrants: [student, ...classmates.slice(0, 23)],
      status: 'cancelled',
    },
  ];
}

async function seedActivity(
  { campus, clock, getTimestampAt }: SeedContext,
  sample: SampleActivity,
): Promise<void> {
  const {
    schedule,
    organizer,
    coOrganizers = [],
    registrants = [],
    waitlist = [],
    posterFileName,
    status = 'open',
    ...fields
  } = sample;
  const [dayOffset, start, end] = schedule;
  clock.setTime(getTimestampAt(-6, '10:00'));
  const { body: activity } = await organizer.api.post('/activities', {
    ...fields,
    startAt: getTimestampAt(dayOffset, start),
    endAt: getTimestampAt(dayOffset, end),
  });
  const path = `/activities/${activity.id}`;
  for (const { id } of coOrganizers)
    await organizer.api.post(`${path}/co-organizers`, { memberId: id });
  if (posterFileName) {
    const bytes = await readFile(join(import.meta.dirname, 'assets', posterFileName));
    await organizer.api.put(`${path}/poster`, createUploadBody({ name: posterFileName, bytes }));
  }
  if (status === 'draft') return;

  await organizer.api.patch(`${path}/status`, { status: 'open' });
  for (const { id } of registrants)
    await insertRegistration(campus, { activityId: activity.id, memberId: id });
  for (const member of waitlist) await member.api.post(`${path}/waitlist`);
  if (status === 'cancelled') {
    clock.setTime(getTimestampAt(-1, '16:20'));
    await organizer.api.patch(`${path}/status`, { status });
  }
}

export async function seedActivities(context: SeedContext): Promise<void> {
  for (const sample of listSampleActivities(context)) await seedActivity(context, sample);
}
