import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';

export function AssignmentsTab(props: { section: SectionDetail }): ReactNode {
  void props;
  return null;
}
