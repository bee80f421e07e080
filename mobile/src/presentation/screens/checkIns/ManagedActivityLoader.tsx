import type { ActivityDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useActivityQuery } from '@hooks/activities/activityQueries';
import { QueryFallbackScreen, RefusalScreen, type SkeletonShape } from '@presentation/components';

interface ManagedActivityLoaderProps {
  activityId: string;
  title: string;
  skeleton?: SkeletonShape;
  children(activity: ActivityDetail): ReactNode;
}

/** Shows an organizer's screen once its activity has loaded. Other members see "Access denied". */
export function ManagedActivityLoader({
  activityId,
  children,
  ...fallback
}: ManagedActivityLoaderProps): ReactNode {
  const query = useActivityQuery(activityId);
  if (!query.data) return <QueryFallbackScreen {...fallback} query={query} />;
  return query.data.canManage ? children(query.data) : <RefusalScreen code="forbidden" />;
}
