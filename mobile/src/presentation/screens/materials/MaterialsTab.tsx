import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';

export function MaterialsTab(props: { section: SectionDetail }): ReactNode {
  void props;
  return null;
}
