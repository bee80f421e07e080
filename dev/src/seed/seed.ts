import { addDays, fromCampusTime, toCampusTime } from '@sivitas/contract';
import { createApp } from '@sivitas/server/app';
import { runInTransaction, type Dependencies } from '@sivitas/server/context';
import { requireFound } from '@sivitas/server/errors';
import type { SsoSettings } from '@sivitas/server/infrastructure/sso/settings';
import { insertCampus, type ServerConnection } from '@sivitas/server/testing/factories';
import { ManualClock } from '@sivitas/server/testing/manualClock';
import type { Stack } from '../stack';
import { seedActivities } from './activities';
import { seedAdministration } from './administration';
import { seedAnnouncements } from './announcements';
import { seedAttendance } from './attendance';
import { seedCheckIns } from './checkIns';
import { seedCoursework } from './coursework';
import { seedDiscussions } from './discussions';
import { seedElectives } from './electives';
import { seedGrades } from './grades';
import { seedGroups } from './groups';
import { insertTestLogin, seedMembers } from './members';
import { seedNotifications } from './notifications';
import { seedSections } from './sections';
import type { SeedContext } from './seedContext';

const seeders = [
  seedAdministration,
  seedElectives,
  seedActivities,
  seedCheckIns,
  seedCoursework,
  seedAttendance,
  seedGrades,
  seedGroups,
  seedDiscussions,
  seedAnnouncements,
  seedNotifications,
];

function connectInProcess(dependencies: Dependencies, ssoSettings: SsoSettings): ServerConnection {
  const app = createApp(dependencies);
  return {
    ...dependencies,
    ssoSettings,
    async sendRequest(path, init) {
      const response = await app.request(path, init);
      if (!response.ok) throw new Error(`${init.method} ${path} failed: ${await response.text()}`);
      return response;
    },
  };
}

async function seedMainCampus(connection: ServerConnection, clock: ManualClock): Promise<void> {
  const now = clock.getTime();
  const campus = await insertCampus(connection, {
    name: 'Universitas Nusantara',
    ssoDomain: 'nusantara.example',
  });
  const { timezone } = campus.institution;
  const today = toCampusTime(now, timezone).date;
  const members = await seedMembers(campus);
  const sections = await seedSections(campus, members, today);
  const context: SeedContext = {
    campus,
    members,
    sections,
    clock,
    now,
    today,
    getSection: title =>
      requireFound(
        sections.find(section => section.courseTitle === title),
        `section of ${title}`,
      ),
    getTimestampAt: (dayOffset, time) =>
      fromCampusTime({ date: addDays(today, dayOffset), time }, timezone).toISOString(),
  };

  for (const seedArea of seeders) {
    await seedArea(context);
    clock.setTime(now);
  }
  await campus.database.execute('UPDATE members SET active = false WHERE id = $1', [
    members.formerMember.id,
  ]);
}

async function seedInstitutions(
  dependencies: Dependencies,
  ssoSettings: SsoSettings,
): Promise<void> {
  const clock = new ManualClock(dependencies.clock.getTime());
  const connection = connectInProcess({ ...dependencies, clock }, ssoSettings);
  await seedMainCampus(connection, clock);

  const newCampus = await insertCampus(connection, {
    name: 'Politeknik Bahari',
    ssoDomain: 'bahari.example',
    timezone: 'Asia/Makassar',
  });
  await insertTestLogin(newCampus, 'newCampusAdmin', {
    memberNumber: '199002142018031001',
    role: 'admin',
    unit: 'Bagian Akademik',
  });
  await insertCampus(connection, {
    name: 'Akademi Cendekia',
    ssoDomain: 'cendekia.example',
    timezone: 'Asia/Jayapura',
  });
  await dependencies.database.execute('DELETE FROM sessions');
}

/** Seeds in one transaction, so that an interrupted start leaves the database empty. */
export function seedIfEmpty({ dependencies, ssoSettings }: Stack): Promise<void> {
  return runInTransaction(dependencies, async transaction => {
    const { database } = transaction;
    const institutionCount = await database.execute('SELECT FROM institutions');
    if (institutionCount === 0) await seedInstitutions(transaction, ssoSettings);
    // The local provider's port can differ from the one at the time of seeding.
    await database.execute(
      `UPDATE institutions SET sso_settings = $1
       WHERE sso_domain IN ('nusantara.example', 'bahari.example', 'cendekia.example')`,
      [ssoSettings],
    );
  });
}
