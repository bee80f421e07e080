import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '@core/apiError';
import { useIsOffline } from '@hooks/useAppStore';
import { useFormatter } from '@hooks/useFormatter';
import { describeFailure } from '@shared/failureMessages';
import { Icon } from '../display/Icon';
import { Notice } from '../display/Notice';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { FailureView } from './FailureView';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** What the state components read from a TanStack query result. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** Stands in for content that a query does not have: a skeleton, or the reason. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: SkeletonShape;
}): ReactNode {
  const isOffline = useIsOffline();
  if (query.error)
    return <FailureView code={getFailureCode(query.error)} onRetry={query.refetch} />;
  return isOffline ? <FailureView code="offline" /> : <Skeleton shape={skeleton} />;
}

/** Whether a query has content that it cannot refresh. */
export function useIsStale(query: QueryState): boolean {
  const isOffline = useIsOffline();
  return query.data !== undefined && (isOffline || query.error !== null);
}

/** Above cached content that cannot be refreshed, says when it was loaded. */
export function StaleNotice({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const isOffline = useIsOffline();
  if (!useIsStale(query)) return null;

  const time = formatRelativeTime(new Date(query.dataUpdatedAt).toISOString(), new Date());
  const loadedAt = t('common.offline.loadedAt', { time });
  if (isOffline) {
    return (
      <Row gap="xs" justify="center">
        <Icon name="history" size={14} />
        <Text variant="caption">{loadedAt}</Text>
      </Row>
    );
  }
  return (
    <Notice
      tone="warning"
      title={describeFailure(t, query.error)}
      message={loadedAt}
      action={{ label: t('common.actions.retry'), onPress: query.refetch }}
    />
  );
}
