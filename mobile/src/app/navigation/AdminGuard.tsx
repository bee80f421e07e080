import type { ReactElement, ReactNode } from 'react';
import { useSession } from '@hooks/auth/useSession';
import { RefusalScreen } from '@presentation/components';

function AdminGuard({ children }: { children: ReactNode }): ReactNode {
  return useSession().member.role === 'admin' ? children : <RefusalScreen code="forbidden" />;
}

/** A screen `layout` that shows "Access denied" to everyone but admins. */
export function renderAdminGuard({ children }: { children: ReactNode }): ReactElement {
  return <AdminGuard>{children}</AdminGuard>;
}
