import type { AdminOverview } from '@sivitas/contract';
import { assertIsAdmin, type MemberContext } from '../../context';
import { selectAdminOverview } from './repository';

export function getAdminOverview(context: MemberContext): Promise<AdminOverview> {
  assertIsAdmin(context);
  return selectAdminOverview(context);
}
