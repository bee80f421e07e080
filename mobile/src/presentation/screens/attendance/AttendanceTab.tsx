import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';

export function AttendanceTab(props: { section: SectionDetail }): ReactNode {
  void props;
  return null;
}
