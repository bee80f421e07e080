import type { ReactNode } from 'react';
import type { FailureCode } from '@core/apiError';
import type { ApiQuery } from '@hooks/api/useApiQuery';
import { FailureView } from '../states/FailureView';
import { QueryFallback, type QueryState } from '../states/QueryStatus';
import type { SkeletonShape } from '../states/Skeleton';
import { BackButton, ScreenHeader } from './Headers';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Row } from './Stack';

interface QueryFallbackScreenProps {
  title: string;
  query: QueryState;
  skeleton?: SkeletonShape;
}

/** Stands in for a screen whose header or footer needs data that `query` does not have. */
export function QueryFallbackScreen({
  title,
  query,
  skeleton = 'detail',
}: QueryFallbackScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}

/** Stands in for a screen that the member may not open, or that does not exist. */
export function RefusalScreen({
  code,
}: {
  code: Extract<FailureCode, 'forbidden' | 'not_found'>;
}): ReactNode {
  return (
    <Screen
      header={
        <Row paddingX="lg" paddingY="sm">
          <BackButton />
        </Row>
      }
    >
      <ScrollContent>
        <FailureView code={code} />
      </ScrollContent>
    </Screen>
  );
}

/**
 * Stands in for a screen whose record is looked up in the results of `queries`. A cached list can
 * predate the record, so it counts as not found only once every query has finished loading.
 */
export function MissingRecordScreen({
  queries,
  ...props
}: Omit<QueryFallbackScreenProps, 'query'> & { queries: ApiQuery<unknown>[] }): ReactNode {
  const query =
    queries.find(({ error }) => error) ??
    queries.find(({ isSuccess, fetchStatus }) => !isSuccess || fetchStatus !== 'idle');
  return query ? (
    <QueryFallbackScreen {...props} query={query} />
  ) : (
    <RefusalScreen code="not_found" />
  );
}
