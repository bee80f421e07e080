import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_MIME_TYPES,
  isPastDue,
  submissionInputSchema,
  type Page,
  type PageQuery,
  type Submission,
  type SubmissionUpdate,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { mapPage } from '../../http/pagination';
import { recordAudit } from '../audit/recording';
import { deleteFiles, openDownload, storeUpload } from '../files/service';
import {
  assertCanManageSection,
  assertCanReadSection,
  assertCanReadSectionRecord,
} from '../sections/access';
import { hideUnpublishedScore } from './scoreVisibility';
import { getAssignmentRow } from './service';
import {
  findSubmission,
  lockOwnUpload,
  lockSubmissionScore,
  selectSubmissions,
  updateSubmissionScore,
  upsertOwnSubmission,
  type StoredSubmission,
} from './submissionRepository';

async function getStoredSubmission(
  context: MemberContext,
  submissionId: string,
): Promise<StoredSubmission> {
  return requireFound(await findSubmission(context, submissionId), `submission ${submissionId}`);
}

export async function listSubmissions(
  context: MemberContext,
  assignmentId: string,
  query: PageQuery,
): Promise<Page<Submission>> {
  const access = await assertCanReadSectionRecord(context, 'assignments', assignmentId);
  const studentId = access.canManage ? null : context.actor.id;
  const page = await selectSubmissions(context, { assignmentId, studentId }, query);
  return mapPage(page, submission => hideUnpublishedScore(submission, access));
}

/** Audits the change once the section's grades are published. */
async function saveScore(
  transaction: MemberContext,
  submissionId: string,
  score: number | null,
): Promise<void> {
  const before = requireFound(
    await lockSubmissionScore(transaction, submissionId),
    `submission ${submissionId}`,
  );
  await updateSubmissionScore(transaction, submissionId, score);
  if (!before.gradesPublished) return;
  await recordAudit(transaction, [
    {
      entityType: 'grade',
      entityId: submissionId,
      entityLabel: before.label,
      before: { score: before.score },
      after: { score },
    },
  ]);
}

/** Returns the id of the student's submission, which a replay of any earlier id leaves as it is. */
async function saveUpload(
  transaction: MemberContext,
  upload: { id: string; assignmentId: string; fileId: string },
): Promise<string> {
  // Read again, because dueAt can change while the file streams.
  const assignment = await getAssignmentRow(transaction, upload.assignmentId, 'FOR SHARE');
  const current = await lockOwnUpload(transaction, upload.assignmentId);
  if (current && [current.id, ...current.replacedIds].includes(upload.id)) {
    await deleteFiles(transaction, [upload.fileId]);
    return current.id;
  }
  if (current && isPastDue(assignment, transaction.now)) {
    const message = `a submission cannot be replaced after dueAt (${assignment.dueAt})`;
    throw new AppError('resubmission_closed', message);
  }
  // A score applies to the file that it was given for.
  if (current) await saveScore(transaction, current.id, null);
  await upsertOwnSubmission(transaction, upload);
  if (current) await deleteFiles(transaction, [current.fileId]);
  return upload.id;
}

export async function createSubmission(
  context: MemberContext,
  assignmentId: string,
  request: Request,
): Promise<Submission> {
  const access = await assertCanReadSectionRecord(context, 'assignments', assignmentId);
  if (!access.isEnrolled) {
    throw new AppError('forbidden', `only students of section ${access.sectionId} can submit`);
  }
  const options = {
    request,
    mimeTypes: ATTACHMENT_MIME_TYPES,
    fieldsSchema: submissionInputSchema,
  };
  return storeUpload(context, options, async (transaction, file, { id = randomUUID() }) => {
    const submissionId = await saveUpload(transaction, { id, assignmentId, fileId: file.id });
    const { submission } = await getStoredSubmission(transaction, submissionId);
    return hideUnpublishedScore(submission, access);
  });
}

export async function openSubmissionFile(
  context: MemberContext,
  submissionId: string,
): Promise<Download> {
  const { submission, sectionId, fileId } = await getStoredSubmission(context, submissionId);
  const { canManage } = await assertCanReadSection(context, sectionId);
  if (!canManage && submission.studentId !== context.actor.id) {
    throw new AppError('forbidden', `submission ${submissionId} belongs to another student`);
  }
  return openDownload(context, fileId);
}

export async function scoreSubmission(
  context: MemberContext,
  submissionId: string,
  { score }: SubmissionUpdate,
): Promise<Submission> {
  const { submission, sectionId } = await getStoredSubmission(context, submissionId);
  await assertCanManageSection(context, sectionId);
  await runInTransaction(context, transaction => saveScore(transaction, submissionId, score));
  return { ...submission, score };
}
