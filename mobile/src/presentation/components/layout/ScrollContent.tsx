import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { spacing, type Spacing } from '@presentation/theme';
import { QueryFallback, StaleNotice, type QueryState } from '../states/QueryStatus';
import type { SkeletonShape } from '../states/Skeleton';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useScrollProps } from './useScrollProps';

interface ScrollContentProps {
  /** Adds pull to refresh, and the notice for content that cannot be refreshed. */
  query?: QueryState;
  gap?: Spacing;
  children: ReactNode;
}

export function ScrollContent({ query, gap = 'md', children }: ScrollContentProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(query?.refetch);
  const focusedInputScrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollProps}
      {...focusedInputScrollProps}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: spacing[gap] }]}
    >
      {query && <StaleNotice query={query} />}
      {children}
    </ScrollView>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  gap?: Spacing;
  children(data: Data): ReactNode;
}

/** Scrolling content with every state of its query: loading, failed, offline, denied and stale. */
export function QueryContent<Data>({
  query,
  skeleton = 'detail',
  gap,
  children,
}: QueryContentProps<Data>): ReactNode {
  return (
    <ScrollContent query={query} gap={gap}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        children(query.data)
      )}
    </ScrollContent>
  );
}
