import type { Gradebook } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useSession } from '@hooks/auth/useSession';
import { useGradebookQuery } from '@hooks/grades/gradeQueries';
import { QueryFallbackScreen, RefusalScreen, type QueryState } from '@presentation/components';

export interface GradebookScreenProps {
  gradebook: Gradebook;
  query: QueryState;
}

interface GradebookLoaderProps {
  title: string;
  sectionId: string;
  children(props: GradebookScreenProps): ReactNode;
}

export function GradebookLoader({ title, sectionId, children }: GradebookLoaderProps): ReactNode {
  const { member } = useSession();
  const query = useGradebookQuery(sectionId);
  // The server refuses a student too, but it cannot say so while the phone is offline.
  if (member.role === 'student') return <RefusalScreen code="forbidden" />;
  if (!query.data) return <QueryFallbackScreen title={title} query={query} skeleton="rows" />;
  return children({ gradebook: query.data, query });
}
