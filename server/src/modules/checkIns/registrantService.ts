import { randomUUID } from 'node:crypto';
import type {
  Language,
  Page,
  PageQuery,
  Registrant,
  RegistrantMessage,
  RegistrantMessageInput,
  WaitlistEntry,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { mapPage } from '../../http/pagination';
import { createWorkbookDownload } from '../../infrastructure/spreadsheets/writeWorkbook';
import { assertCanManageActivity } from '../activities/access';
import { assertIsOwnRecord } from '../clientIds';
import { attachPhotoUrl } from '../members/summary';
import { notifyMembers } from '../notifications/service';
import { findMessage, insertMessage, selectMessages } from './messageRepository';
import { selectAllRegistrants, selectRegistrants, selectWaitlist } from './repository';
import { listRegistrantColumns } from './workbook';

export async function listRegistrants(
  context: MemberContext,
  activityId: string,
  query: PageQuery,
): Promise<Page<Registrant>> {
  await assertCanManageActivity(context, activityId);
  const page = await selectRegistrants(context, activityId, query);
  return mapPage(page, row => ({ ...row, member: attachPhotoUrl(context, row.member) }));
}

export async function listWaitlist(
  context: MemberContext,
  activityId: string,
  query: PageQuery,
): Promise<Page<WaitlistEntry>> {
  await assertCanManageActivity(context, activityId);
  return mapPage(await selectWaitlist(context, activityId, query), row => ({
    activityId,
    memberId: row.memberId,
    createdAt: row.createdAt,
    waitlistPosition: row.waitlistPosition,
    member: attachPhotoUrl(context, row.member),
  }));
}

export async function exportRegistrants(
  context: MemberContext,
  activityId: string,
  language: Language,
): Promise<Download> {
  const activity = await assertCanManageActivity(context, activityId);
  const columns = listRegistrantColumns(language, context.timezone);
  const rows = await selectAllRegistrants(context, activityId);
  return createWorkbookDownload(activity.title, columns, [rows]);
}

export async function listMessages(
  context: MemberContext,
  activityId: string,
  query: PageQuery,
): Promise<Page<RegistrantMessage>> {
  await assertCanManageActivity(context, activityId);
  return selectMessages(context, activityId, query);
}

export function createMessage(
  context: MemberContext,
  activityId: string,
  { id = randomUUID(), body }: RegistrantMessageInput,
): Promise<RegistrantMessage> {
  return runInTransaction(context, async transaction => {
    const activity = await assertCanManageActivity(transaction, activityId);
    const registrants = await selectAllRegistrants(transaction, activityId);
    const recipientIds = registrants.filter(row => row.member.active).map(row => row.memberId);
    const message: RegistrantMessage = {
      id,
      activityId,
      senderId: context.actor.id,
      senderName: context.actor.fullName,
      body,
      recipientCount: recipientIds.length,
      createdAt: context.now.toISOString(),
    };

    if (!(await insertMessage(transaction, message))) {
      const sentMessage = requireFound(await findMessage(transaction, id), `message ${id}`);
      assertIsOwnRecord(id, sentMessage, { senderId: context.actor.id, activityId });
      return sentMessage;
    }
    await notifyMembers(transaction, recipientIds, {
      type: 'activity_message',
      activityId,
      activityTitle: activity.title,
      senderName: message.senderName,
      body,
    });
    return message;
  });
}
