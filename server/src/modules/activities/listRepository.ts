import {
  idSchema,
  timestampSchema,
  hasActivityEnded,
  type Activity,
  type ActivityListQuery,
  type ActivityView,
  type Page,
} from '@sivitas/contract';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID, MIN_UUID } from '../../http/pagination';
import {
  ACTIVITY_COLUMNS,
  CALLER_JOINS,
  CHECK_IN_COUNT,
  CO_ORGANIZED_IDS,
  IS_READABLE,
  listCallerValues,
  type ActivityRow,
} from './activitySql';

type ActivityListRow = ActivityRow & Pick<Activity, 'checkInCount'>;

const sortKeySchema = z.tuple([z.enum(['upcoming', 'past']), timestampSchema, idSchema]);
/** `startAt` is null for the first row of a period. */
type SortKey = [period: 'upcoming' | 'past', startAt: string | null, id: string];

const FIRST_UPCOMING_KEY: SortKey = ['upcoming', null, MIN_UUID];
const FIRST_PAST_KEY: SortKey = ['past', null, MAX_UUID];

// This lower bound lets the scan of activities_by_start skip the past activities. Without
// MATERIALIZED, the planner would itself walk that index from the oldest row to find the minimum.
const EARLIEST_UNFINISHED_START = `(
  WITH ongoing AS MATERIALIZED (
    SELECT start_at FROM activities
    WHERE institution_id = $1 AND tstzrange(start_at, end_at) @> $4::timestamptz
  )
  SELECT coalesce(min(start_at), $4) FROM ongoing)`;

const sqlByPeriod = {
  upcoming: {
    condition: `end_at > $4 AND (start_at, id) > (coalesce($5, ${EARLIEST_UNFINISHED_START}), $6)`,
    order: 'start_at, id',
  },
  past: {
    condition: 'end_at <= $4 AND (start_at, id) < (coalesce($5, $4), $6)',
    order: 'start_at DESC, id DESC',
  },
};

const JOINED_IDS = `
  SELECT activity_id FROM activity_registrations WHERE institution_id = $1 AND member_id = $2
  UNION ALL
  SELECT activity_id FROM activity_waitlist_entries WHERE institution_id = $1 AND member_id = $2`;

const ORGANIZED_IDS = `SELECT id FROM activities WHERE institution_id = $1 AND organizer_id = $2
  UNION ALL ${CO_ORGANIZED_IDS}`;

function buildViewCondition({ actor }: MemberContext, view: ActivityView | undefined): string {
  if (view === 'discover') return `status IN ('open', 'closed')`;
  if (view === 'mine') return `id = ANY (ARRAY(${JOINED_IDS}))`;
  if (view === 'organizing' && actor.role !== 'admin') return `id = ANY (ARRAY(${ORGANIZED_IDS}))`;
  return 'true';
}

function selectPeriod(
  context: MemberContext,
  { view, category, query }: ActivityListQuery,
  [period, startAt, id]: SortKey,
  rowCount: number,
): Promise<ActivityListRow[]> {
  const { condition, order } = sqlByPeriod[period];
  // The page is cut before the joins, so that they run for its rows only.
  return context.database.querySearchResults(
    query,
    `SELECT ${ACTIVITY_COLUMNS}, ${view === 'organizing' ? CHECK_IN_COUNT : 'NULL'} AS "checkInCount"
     FROM (
       SELECT * FROM activities activity
       WHERE ${IS_READABLE} AND ${condition} AND ${buildViewCondition(context, view)}
         AND ($7::text IS NULL OR category = $7)
         AND ($8::text IS NULL OR matches_search(search_text, $8))
       ORDER BY ${order}
       LIMIT $9
     ) activity ${CALLER_JOINS}
     ORDER BY ${order}`,
    [...listCallerValues(context), context.now, startAt, id, category, query || null, rowCount],
  );
}

/** Activities that have not ended come first, soonest first. Past ones follow, latest first. */
export async function selectActivities(
  context: MemberContext,
  query: ActivityListQuery,
): Promise<Page<ActivityListRow>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_UPCOMING_KEY;
  const [period] = sortKey;
  const rowCount = query.limit + 1;
  const rows = await selectPeriod(context, query, sortKey, rowCount);
  if (period === 'upcoming' && rows.length < rowCount && query.view !== 'discover') {
    rows.push(...(await selectPeriod(context, query, FIRST_PAST_KEY, rowCount - rows.length)));
  }
  return createPage(rows, query.limit, row => [
    hasActivityEnded(row, context.now) ? 'past' : 'upcoming',
    row.startAt,
    row.id,
  ]);
}
