import { HOUR_MS, MINUTE_MS } from '@sivitas/contract';
import type { Dependencies } from '../../context';
import { classifyMailError, type MailFailure } from '../../infrastructure/mailer';
import { composeMail } from './composition';
import {
  claimNextMessage,
  deleteAnnouncementMessages,
  deleteMessage,
  recordAcceptedMessage,
  updateMessageState,
  type OutboxMessage,
} from './outboxRepository';
import { clearOutage, recordOutage, reserveSendSlot } from './throttleRepository';

/** Longer than an SMTP conversation in which every step nearly times out. */
const LEASE_MS = 3 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 4 * HOUR_MS;
/** With the delays above, a message is retried for about two days. */
const MAX_DEFERRAL_COUNT = 21;

function deferMessage({ database, clock }: Dependencies, message: OutboxMessage): Promise<void> {
  if (message.deferralCount >= MAX_DEFERRAL_COUNT) {
    return updateMessageState(database, message, { status: 'failed', nextAttemptAt: null });
  }
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** message.deferralCount, MAX_RETRY_DELAY_MS);
  return updateMessageState(database, message, {
    status: 'deferred',
    nextAttemptAt: new Date(clock.getTime().getTime() + delayMs),
    deferralCount: message.deferralCount + 1,
  });
}

async function recordFailure(
  dependencies: Dependencies,
  message: OutboxMessage,
  failure: MailFailure,
): Promise<void> {
  const { database, clock } = dependencies;
  switch (failure) {
    case 'outage':
      // An outage says nothing about this recipient, so it does not count as an attempt.
      await recordOutage(database, clock.getTime());
      return updateMessageState(database, message, {
        status: 'pending',
        nextAttemptAt: clock.getTime(),
      });
    case 'deferred':
      return deferMessage(dependencies, message);
    default:
      return updateMessageState(database, message, { status: failure, nextAttemptAt: null });
  }
}

async function sendMessage(dependencies: Dependencies, message: OutboxMessage): Promise<void> {
  const { config, database, logger, mailer } = dependencies;
  const mail = await composeMail(message, config.publicUrl);
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    const failure = classifyMailError(error);
    logger.warn({ messageId: message.id, failure }, `email was not accepted: ${String(error)}`);
    await recordFailure(dependencies, message, failure);
    return;
  }
  await recordAcceptedMessage(database, message);
  await clearOutage(database);
}

/** Returns false when no message is due or the throttle has no free slot. */
export async function processNextMessage(dependencies: Dependencies): Promise<boolean> {
  const { clock, config, database } = dependencies;
  const now = clock.getTime();
  if (!(await reserveSendSlot(database, now, config.mailRatePerMinute))) return false;
  const message = await claimNextMessage(database, now, new Date(now.getTime() + LEASE_MS));
  if (!message) return false;

  const { content, institutionId, recipient } = message;
  if (content.type === 'announcement' && content.isWithdrawn) {
    await deleteAnnouncementMessages(database, institutionId, content.announcementId);
  } else if (!recipient.active) {
    await deleteMessage(database, message);
  } else {
    await sendMessage(dependencies, message);
  }
  return true;
}
