import type { ReactNode } from 'react';
import type { FailureCode } from '@core/apiError';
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
