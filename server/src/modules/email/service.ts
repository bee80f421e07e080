import type { EmailDelivery } from '@sivitas/contract';
import { enqueueJob, runInTransaction, type InstitutionContext } from '../../context';
import { requireFound } from '../../errors';
import { emailDeliveryJob } from './jobs';
import {
  findMailing,
  insertMailing,
  resetRefusedMessages,
  type Mailing,
} from './mailingRepository';
import { insertNoticeMessages, type EmailedNotice } from './outboxRepository';
import { skipOutagePause } from './throttleRepository';

export async function enqueueNoticeEmail(
  transaction: InstitutionContext,
  memberIds: string[],
  notice: EmailedNotice,
): Promise<void> {
  await insertNoticeMessages(transaction, memberIds, notice);
  await enqueueJob(transaction, emailDeliveryJob, {});
}

/** Writes one row. The delivery job adds the recipients, so that posting does not wait for them. */
export async function enqueueMailing(
  transaction: InstitutionContext,
  announcementId: string,
): Promise<void> {
  await insertMailing(transaction, announcementId);
  await enqueueJob(transaction, emailDeliveryJob, {});
}

function toEmailDelivery({ isExpanded, hasOutage, ...counts }: Mailing): EmailDelivery {
  if (!isExpanded) return { ...counts, status: 'queued' };
  if (counts.pendingCount > 0) return { ...counts, status: hasOutage ? 'paused' : 'sending' };
  const isComplete = counts.sentCount > 0 && counts.failedCount === 0;
  return { ...counts, status: isComplete ? 'sent' : 'failed' };
}

export async function getMailingDelivery(
  context: InstitutionContext,
  announcementId: string,
): Promise<EmailDelivery> {
  const mailing = requireFound(
    await findMailing(context, announcementId),
    `the mailing of announcement ${announcementId}`,
  );
  return toEmailDelivery(mailing);
}

/** Tries every unsent message again, at its member's current address. */
export function retryMailing(
  context: InstitutionContext,
  announcementId: string,
): Promise<EmailDelivery> {
  return runInTransaction(context, async transaction => {
    await resetRefusedMessages(transaction, announcementId);
    await skipOutagePause(transaction.database, transaction.now);
    await enqueueJob(transaction, emailDeliveryJob, {});
    return getMailingDelivery(transaction, announcementId);
  });
}
