import type { ReactNode } from 'react';

export function DiscussionTab(props: {
  scope: 'section' | 'group';
  scopeId: string;
  scopeName: string;
}): ReactNode {
  void props;
  return null;
}
