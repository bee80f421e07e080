import { DAY_MS } from '@sivitas/contract';
import type { Dependencies } from '../../context';
import type { Job } from '../../infrastructure/jobQueue';
import { SMTP_CONNECTION_COUNT } from '../../infrastructure/mailer';
import { processNextMessage } from './delivery';
import { expandMailings, updateEmailedFlags } from './mailingRepository';
import { deleteNoticesBefore } from './outboxRepository';
import { selectNextSendTime } from './throttleRepository';

/** Shorter than the job queue's shutdown timeout, so that a restart interrupts no message. */
const MAX_RUN_DURATION_MS = 5000;
/** The queue starts jobs by the database's clock, which can be ahead of this server's. */
const CLOCK_SKEW_MARGIN_MS = 1000;
/** An unsent notice of this age is outdated. The member still has it in the app. */
const NOTICE_LIFETIME_MS = 3 * DAY_MS;

/** Returns the number of processed messages. */
async function processMessages(dependencies: Dependencies, signal: AbortSignal): Promise<number> {
  let messageCount = 0;
  while (!signal.aborted && (await processNextMessage(dependencies))) messageCount += 1;
  return messageCount;
}

/**
 * Sends what the throttle allows. A run that processed a message enqueues the next run, and the
 * schedule restarts that sequence after a crash. Runs may overlap on several instances.
 */
export const emailDeliveryJob: Job = {
  name: 'email-delivery',
  schedule: '* * * * *',
  async run(dependencies, _data, jobSignal) {
    const { clock, database, jobQueue } = dependencies;
    await deleteNoticesBefore(database, new Date(clock.getTime().getTime() - NOTICE_LIFETIME_MS));
    await database.runInTransaction(async transaction => {
      await transaction.extendTimeouts();
      await expandMailings(transaction, clock.getTime());
    });

    const signal = AbortSignal.any([jobSignal, AbortSignal.timeout(MAX_RUN_DURATION_MS)]);
    const messageCounts = await Promise.all(
      Array.from({ length: SMTP_CONNECTION_COUNT }, () => processMessages(dependencies, signal)),
    );
    await updateEmailedFlags(database);

    if (messageCounts.every(messageCount => messageCount === 0)) return;
    const nextSendAt = await selectNextSendTime(database);
    const startAfter = new Date(nextSendAt.getTime() + CLOCK_SKEW_MARGIN_MS);
    await jobQueue.enqueueJob(database, emailDeliveryJob, {}, startAfter);
  },
};

export const emailJobs: Job[] = [emailDeliveryJob];
