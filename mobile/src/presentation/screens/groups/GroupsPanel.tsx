import type { ReactNode } from 'react';

export function GroupsPanel(props: object): ReactNode {
  void props;
  return null;
}
