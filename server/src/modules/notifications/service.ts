import type { NotificationContent } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { insertNotifications } from './repository';

/** Call in the transaction of the change that `content` reports. */
export async function notifyMembers(
  transaction: InstitutionContext,
  memberIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (memberIds.length > 0) await insertNotifications(transaction, memberIds, content);
}
