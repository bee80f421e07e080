import { addDays } from '@sivitas/contract';
import { getCyclicItem } from './random';
import type { SeedContext } from './seedContext';

async function seedMemberChanges({ members, clock, getTimestampAt }: SeedContext): Promise<void> {
  const { api } = members.admin;

  clock.setTime(getTimestampAt(-12, '08:20'));
  await api.post('/members', {
    memberNumber: '199103052019031004',
    fullName: 'Bayu Setiawan',
    email: 'bayu@nusantara.example',
    role: 'admin',
    unit: 'Biro Kemahasiswaan',
  });

  clock.setTime(getTimestampAt(-9, '10:05'));
  const { body: newLecturer } = await api.post('/members', {
    memberNumber: '198911202020122003',
    fullName: 'Anisa Rahmawati, M.Farm.',
    email: 'anisa@nusantara.example',
    role: 'lecturer',
    unit: 'Farmasi',
  });

  clock.setTime(getTimestampAt(-2, '13:42'));
  await api.patch(`/members/${getCyclicItem(members.otherStudents, 0).id}`, { unit: 'Matematika' });

  clock.setTime(getTimestampAt(-1, '15:10'));
  await api.patch(`/members/${newLecturer.id}`, {
    fullName: 'Dr. Anisa Rahmawati',
    canOrganize: true,
  });
}

async function seedCatalogChanges(context: SeedContext): Promise<void> {
  const { members, clock, getSection, getTimestampAt } = context;
  const { api } = members.admin;
  const graduateSection = getSection('Manajemen Strategis');
  const unit = 'Teknik Informatika';

  clock.setTime(getTimestampAt(-6, '09:15'));
  await api.post('/terms', {
    name: 'Semester Pendek',
    startDate: addDays(graduateSection.term.endDate, 15),
    endDate: addDays(graduateSection.term.endDate, 56),
  });

  clock.setTime(getTimestampAt(-4, '11:30'));
  await api.post('/courses', { code: 'IF3170', title: 'Kecerdasan Buatan', credits: 3, unit });
  const { body: duplicateCourse } = await api.post('/courses', {
    code: 'IF3171',
    title: 'Inteligensi Buatan',
    credits: 3,
    unit,
  });

  clock.setTime(getTimestampAt(-3, '08:48'));
  await api.delete(`/courses/${duplicateCourse.id}`);

  clock.setTime(getTimestampAt(-1, '09:27'));
  await api.patch(`/sections/${graduateSection.id}`, { capacity: 30 });

  clock.setTime(getTimestampAt(-1, '09:31'));
  await api.post('/enrollments', {
    sectionId: graduateSection.id,
    studentId: getCyclicItem(members.otherStudents, 2).id,
  });
}

/** Fills the audit log with two weeks of an admin's work. */
export async function seedAdministration(context: SeedContext): Promise<void> {
  await seedMemberChanges(context);
  await seedCatalogChanges(context);
}
