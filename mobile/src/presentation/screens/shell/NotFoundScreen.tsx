import type { ReactNode } from 'react';
import { RefusalScreen } from '@presentation/components';

/** The destination of a link that matches no screen. */
export function NotFoundScreen(): ReactNode {
  return <RefusalScreen code="not_found" />;
}
