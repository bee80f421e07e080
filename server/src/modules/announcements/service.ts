import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  type Announcement,
  type AnnouncementInput,
  type AnnouncementListQuery,
  type AnnouncementScope,
  type AnnouncementUpdate,
  type EmailDelivery,
  type Page,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import { enqueueMailing, getMailingDelivery, retryMailing } from '../email/service';
import { attachPhotoUrl } from '../members/summary';
import { assertCanReadScope } from '../scopes/access';
import { assertCanManageSection } from '../sections/access';
import {
  findAnnouncement,
  insertAnnouncement,
  insertReadReceipt,
  selectAnnouncements,
  updateAnnouncementText,
  updateWithdrawalTime,
  type AnnouncementRow,
} from './repository';

const RECENT_PERIOD_MS = 30 * DAY_MS;

interface Audience {
  scope?: AnnouncementScope;
  scopeId?: string | null;
}

async function assertCanReadAudience(
  context: MemberContext,
  { scope, scopeId }: Audience,
): Promise<void> {
  if (scopeId && (scope === 'section' || scope === 'group')) {
    await assertCanReadScope(context, scope, scopeId);
  }
}

/** Admins post to the campus, lecturers to their sections, and members to their groups. */
async function assertCanPostToAudience(
  context: MemberContext,
  { scope, scopeId }: Audience,
): Promise<void> {
  if (!scopeId) assertIsAdmin(context);
  else if (scope === 'section') await assertCanManageSection(context, scopeId);
  else await assertCanReadAudience(context, { scope, scopeId });
}

function toAnnouncement(
  context: MemberContext,
  { scopeManagerId, ...row }: AnnouncementRow,
): Announcement {
  const { actor } = context;
  const isScopeManager = actor.id === scopeManagerId;
  const canStillPost = isScopeManager || row.scope === 'group';
  const canEdit = actor.role === 'admin' || (actor.id === row.authorId && canStillPost);
  return {
    ...row,
    author: attachPhotoUrl(context, row.author),
    canEdit,
    canWithdraw: canEdit || isScopeManager,
  };
}

export async function listAnnouncements(
  context: MemberContext,
  query: AnnouncementListQuery,
): Promise<Page<Announcement>> {
  await assertCanReadAudience(context, query);
  return mapPage(await selectAnnouncements(context, query), row => toAnnouncement(context, row));
}

/** The newest unread announcements of the last 30 days, a period that bounds the query's cost. */
export async function listRecentUnreadAnnouncements(
  context: MemberContext,
  limit: number,
): Promise<Announcement[]> {
  const createdAfter = new Date(context.now.getTime() - RECENT_PERIOD_MS);
  const { items } = await selectAnnouncements(context, { status: 'unread', limit }, createdAfter);
  return items.map(row => toAnnouncement(context, row));
}

export async function getAnnouncement(
  context: MemberContext,
  announcementId: string,
): Promise<Announcement> {
  const row = requireFound(
    await findAnnouncement(context, announcementId),
    `announcement ${announcementId}`,
  );
  await assertCanReadAudience(context, row);
  return toAnnouncement(context, row);
}

export async function createAnnouncement(
  context: MemberContext,
  input: AnnouncementInput,
): Promise<Announcement> {
  await assertCanPostToAudience(context, input);
  const announcementId = input.id ?? randomUUID();
  await runInTransaction(context, async transaction => {
    const isNew = await insertAnnouncement(transaction, announcementId, input);
    if (isNew && input.sendEmail) await enqueueMailing(transaction, announcementId);
  });

  const row = requireFound(
    await findAnnouncement(context, announcementId),
    `announcement ${announcementId}`,
  );
  assertIsOwnRecord(announcementId, row, {
    authorId: context.actor.id,
    scopeId: input.scopeId ?? null,
  });
  return toAnnouncement(context, row);
}

export async function editAnnouncement(
  context: MemberContext,
  announcementId: string,
  update: AnnouncementUpdate,
): Promise<Announcement> {
  const { canEdit } = await getAnnouncement(context, announcementId);
  if (!canEdit) {
    throw new AppError(
      'forbidden',
      `member ${context.actor.id} cannot edit announcement ${announcementId}`,
    );
  }
  await updateAnnouncementText(context, announcementId, update);
  return getAnnouncement(context, announcementId);
}

/** The delivery job discards the unsent email of a withdrawn announcement. */
export async function withdrawAnnouncement(
  context: MemberContext,
  announcementId: string,
): Promise<void> {
  const { canWithdraw } = await getAnnouncement(context, announcementId);
  if (!canWithdraw) {
    throw new AppError(
      'forbidden',
      `member ${context.actor.id} cannot withdraw announcement ${announcementId}`,
    );
  }
  await updateWithdrawalTime(context, announcementId);
}

export async function markAnnouncementRead(
  context: MemberContext,
  announcementId: string,
): Promise<Announcement> {
  const announcement = await getAnnouncement(context, announcementId);
  if (announcement.readAt) return announcement;
  await insertReadReceipt(context, announcementId);
  return { ...announcement, readAt: context.now.toISOString() };
}

export async function getEmailDelivery(
  context: MemberContext,
  announcementId: string,
): Promise<EmailDelivery> {
  assertIsAdmin(context);
  const { id } = await getAnnouncement(context, announcementId);
  return getMailingDelivery(context, id);
}

export async function retryEmailDelivery(
  context: MemberContext,
  announcementId: string,
): Promise<EmailDelivery> {
  assertIsAdmin(context);
  const { id } = await getAnnouncement(context, announcementId);
  return retryMailing(context, id);
}
