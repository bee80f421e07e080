import type { ReactNode } from 'react';

export function AnnouncementsTab(props: {
  scope: 'section' | 'group';
  scopeId: string;
  canPost: boolean;
}): ReactNode {
  void props;
  return null;
}
