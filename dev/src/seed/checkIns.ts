import { DAY_MS, HOUR_MS, MINUTE_MS, type ActivityInput } from '@sivitas/contract';
import {
  insertActivity,
  insertRegistration,
  type TestMember,
} from '@sivitas/server/testing/factories';
import { pickInteger } from './random';
import type { SeedContext } from './seedContext';

interface StartedActivity extends ActivityInput {
  attendees: TestMember[];
  absentees: TestMember[];
  waitlistedMembers?: TestMember[];
  message?: string;
}

async function seedStartedActivity(
  { campus, members, clock, now }: SeedContext,
  { attendees, absentees, waitlistedMembers = [], message, ...input }: StartedActivity,
): Promise<void> {
  const { organizer } = members;
  const startMs = Date.parse(input.startAt);
  const registrants = [...attendees, ...absentees];

  clock.setTime(new Date(startMs - DAY_MS));
  const { id: activityId } = await insertActivity(campus, {
    ...input,
    organizerId: organizer.id,
    capacity: registrants.length,
  });
  const path = `/activities/${activityId}`;
  for (const { id } of registrants) await insertRegistration(campus, { activityId, memberId: id });
  for (const { api } of waitlistedMembers) await api.post(`${path}/waitlist`);
  if (message) await organizer.api.post(`${path}/messages`, { body: message });

  clock.setTime(now);
  for (const { id, memberNumber } of attendees) {
    const markedAt = new Date(startMs + pickInteger(memberNumber, -30, 10) * MINUTE_MS);
    await organizer.api.put(`${path}/check-ins/${id}`, { checkedIn: true, markedAt });
  }
}

export async function seedCheckIns(context: SeedContext): Promise<void> {
  const { student, classmates, otherStudents } = context.members;
  const { now, getTimestampAt } = context;

  await seedStartedActivity(context, {
    title: 'Kuliah Tamu Fintech',
    description:
      'Cara kerja pembayaran digital di Indonesia, dari kode QR sampai penyelesaian dana.',
    place: 'Auditorium Gedung B',
    startAt: getTimestampAt(-12, '13:00'),
    endAt: getTimestampAt(-12, '15:30'),
    certificatesEnabled: true,
    attendees: [student, ...classmates.slice(0, 18), ...otherStudents.slice(0, 8)],
    absentees: classmates.slice(18, 21),
  });
  await seedStartedActivity(context, {
    title: 'Tanam Mangrove Bersama',
    description: 'Menanam 500 bibit bersama warga pesisir. Bawa topi dan pakaian ganti.',
    category: 'event',
    place: 'Pantai Muara Indah',
    startAt: getTimestampAt(-27, '08:00'),
    endAt: getTimestampAt(-27, '12:00'),
    attendees: [student, ...otherStudents.slice(8, 15)],
    absentees: otherStudents.slice(15, 17),
  });
  await seedStartedActivity(context, {
    title: 'Latihan Dasar Kepemimpinan',
    description: 'Belajar memimpin rapat, membagi tugas, dan menyusun program kerja.',
    place: 'Perpustakaan Pusat',
    startAt: getTimestampAt(-46, '09:00'),
    endAt: getTimestampAt(-46, '15:00'),
    certificatesEnabled: true,
    attendees: [student, ...classmates.slice(21, 29)],
    absentees: classmates.slice(29, 30),
  });

  const startMs = Math.floor((now.getTime() - 20 * MINUTE_MS) / HOUR_MS) * HOUR_MS;
  const audience = [...classmates, ...otherStudents.slice(0, 83)];
  const attendees = audience.filter(({ fullName }) => pickInteger(fullName, 1, 100) <= 62);
  await seedStartedActivity(context, {
    title: 'Seminar Keamanan Siber',
    description:
      'Mengenali penipuan daring dan menjaga data pribadi, dengan studi kasus di kampus.',
    place: 'Aula Timur',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + 4 * HOUR_MS).toISOString(),
    certificatesEnabled: true,
    attendees,
    absentees: [student, ...audience.filter(member => !attendees.includes(member))],
    waitlistedMembers: otherStudents.slice(83, 92),
    message: 'Pintu Aula Timur dibuka 30 menit sebelum acara. Bawa KTM untuk presensi.',
  });
}
