import type { Campus } from '@sivitas/server/testing/factories';
import type { ManualClock } from '@sivitas/server/testing/manualClock';
import type { SeedMembers } from './members';
import type { SeedSection } from './sections';

/** Seeders call the real API as these members. A refused request throws. */
export interface SeedContext {
  campus: Campus;
  members: SeedMembers;
  sections: SeedSection[];
  /** The server's clock. Set it to a past time to create a record as of then. */
  clock: ManualClock;
  /** The real time. */
  now: Date;
  /** The real campus date. */
  today: string;
  getSection(courseTitle: string): SeedSection;
  /** The timestamp of the campus time `time` (`HH:mm`), `dayOffset` days from today. */
  getTimestampAt(dayOffset: number, time: string): string;
}
