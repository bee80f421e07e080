import { inviteToGroup, shareGroupFile } from '@sivitas/server/testing/discussionFactories';
import { insertGroup, type TestMember } from '@sivitas/server/testing/factories';
import { createPdfFile } from '@sivitas/server/testing/files';
import { seedThread } from './discussions';
import { getCyclicItem } from './random';
import type { SeedContext } from './seedContext';

/** Returns the group's id. */
async function seedGroup(
  { campus }: SeedContext,
  name: string,
  owner: TestMember,
  otherMembers: TestMember[],
): Promise<string> {
  const memberIds = otherMembers.map(member => member.id);
  return (await insertGroup(campus, { name, ownerId: owner.id, memberIds })).id;
}

async function seedProjectGroup(context: SeedContext): Promise<void> {
  const { members, clock, getTimestampAt } = context;
  const { student, organizer, classmates } = members;
  const bagas = getCyclicItem(classmates, 0);
  const maria = getCyclicItem(classmates, 2);
  const groupId = await seedGroup(context, 'Tubes Basis Data', student, [
    organizer,
    ...classmates.slice(0, 3),
  ]);
  const scope = { scope: 'group', scopeId: groupId } as const;

  await seedThread(context, scope, {
    title: 'Pembagian tugas',
    startAt: getTimestampAt(-6, '16:05'),
    posts: [
      [student, 'Aku pegang ERD. Siapa yang mau ambil normalisasi dan laporan?'],
      [bagas, 'Normalisasi biar aku dan Made.'],
      [maria, 'Laporan aku saja, nanti dibantu Raka.'],
    ],
  });
  await seedThread(context, scope, {
    title: 'Kerja kelompok minggu ini',
    startAt: getTimestampAt(-2, '12:30'),
    posts: [
      [maria, 'Kamis sore di perpustakaan lantai 2, bisa semua?'],
      [organizer, 'Bisa, setelah rapat himpunan.'],
    ],
  });
  await shareGroupFile(
    student,
    groupId,
    createPdfFile({ name: 'ERD bank sampah.pdf', sizeBytes: 412_000 }),
  );
  clock.setTime(getTimestampAt(-1, '10:45'));
  await shareGroupFile(
    maria,
    groupId,
    createPdfFile({ name: 'Draf laporan bab 1.pdf', sizeBytes: 186_000 }),
  );
  const { body: announcement } = await student.api.post('/announcements', {
    ...scope,
    title: 'Asistensi tugas besar pekan depan',
    body: 'Bu Sri meminta ERD dan hasil normalisasi dibawa saat asistensi. Unggah bagian masing-masing di tab Berkas.',
  });
  await student.api.post(`/announcements/${announcement.id}/read`);
  await inviteToGroup(student, groupId, getCyclicItem(classmates, 6));
}

export async function seedGroups(context: SeedContext): Promise<void> {
  const { student, organizer, lecturer, formerMember, classmates, otherStudents, otherLecturers } =
    context.members;
  await seedProjectGroup(context);
  await seedGroup(context, 'UKM Bulu Tangkis', getCyclicItem(otherStudents, 0), [
    student,
    ...otherStudents.slice(1, 23),
  ]);
  await seedGroup(context, 'Lab Rekayasa Data', lecturer, [
    student,
    ...otherLecturers.slice(0, 2),
    ...classmates.slice(3, 8),
  ]);
  await seedGroup(context, 'Klub Fotografi', formerMember, classmates.slice(8, 14));

  const committeeId = await seedGroup(
    context,
    'Panitia Pekan Ilmiah',
    organizer,
    classmates.slice(14, 25),
  );
  context.clock.setTime(context.getTimestampAt(-1, '17:20'));
  await inviteToGroup(organizer, committeeId, student);
}
