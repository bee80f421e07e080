import { vi } from 'vitest';
import type { Database } from '../infrastructure/database/database';

/** Resolves once a query on another connection waits for a row lock or an advisory lock. */
export async function waitForBlockedQuery(database: Database): Promise<void> {
  await vi.waitUntil(
    () =>
      database.execute(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    { timeout: 10_000 },
  );
}
