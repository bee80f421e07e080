import type { MemberContext } from '../../context';
import { assertCanReadGroup } from '../groups/access';
import { assertCanReadSection } from '../sections/access';

/** `canManage` is true for a section's lecturer, a group's owner and admins. */
export function assertCanReadScope(
  context: MemberContext,
  scope: 'section' | 'group',
  scopeId: string,
): Promise<{ canManage: boolean }> {
  return scope === 'section'
    ? assertCanReadSection(context, scopeId)
    : assertCanReadGroup(context, scopeId);
}
