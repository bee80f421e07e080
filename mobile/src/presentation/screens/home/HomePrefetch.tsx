import { MINUTE_MS, type Home } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useAnnouncementsQuery } from '@hooks/announcements/announcementQueries';
import { StaleTimeContext } from '@hooks/api/useApiQuery';
import { useOwnSectionsQuery } from '@hooks/courses/useOwnSectionsQuery';
import { useTermSelection } from '@hooks/courses/useTermSelection';
import { usePendingTasks } from '@hooks/home/homeQueries';
import { AttendancePrefetch } from '../attendance/AttendancePrefetch';

/** Home is shown often, so it does not repeat these requests each time. */
const STALE_TIME_MS = 15 * MINUTE_MS;

function ListsPrefetch(): ReactNode {
  useOwnSectionsQuery(useTermSelection().term);
  useAnnouncementsQuery({});
  return null;
}

/** Shows nothing. It caches the courses, the feed and today's rosters for offline use. */
export function HomePrefetch({ home }: { home: Home }): ReactNode {
  const tasks = usePendingTasks(home) ?? [];
  return (
    <StaleTimeContext value={STALE_TIME_MS}>
      <ListsPrefetch />
      {tasks
        .filter(task => task.type === 'attendance')
        .map(task => (
          <AttendancePrefetch key={task.key} sectionId={task.section.id} />
        ))}
    </StaleTimeContext>
  );
}
