import type { NotificationContent } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { enqueueNoticeEmail } from '../email/service';
import { insertNotifications, updateReadTime } from './repository';

/**
 * Adds `content` to each member's inbox and, except for a group invitation, emails it. Call in the
 * transaction of the change that `content` reports.
 */
export async function notifyMembers(
  transaction: InstitutionContext,
  memberIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (memberIds.length === 0) return;
  await insertNotifications(transaction, memberIds, content);
  // Any member can send invitations, so emailing them would let anyone use up the sending quota.
  if (content.type !== 'group_invitation')
    await enqueueNoticeEmail(transaction, memberIds, content);
}

export async function markNotificationRead(
  context: MemberContext,
  notificationId: string,
): Promise<void> {
  requireFound(await updateReadTime(context, notificationId), `notification ${notificationId}`);
}
