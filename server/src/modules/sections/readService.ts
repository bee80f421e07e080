import {
  isTermArchived,
  toCampusTime,
  type Page,
  type Section,
  type SectionDetail,
  type SectionListQuery,
} from '@sivitas/contract';
import { assertIsAdmin, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { getTerm } from '../terms/service';
import { requireSectionAccess } from './access';
import { findSectionDetail, selectOwnSections, selectTermSections } from './readRepository';

export async function listSections(
  context: MemberContext,
  query: SectionListQuery,
): Promise<Page<Section>> {
  if (query.scope === 'all') assertIsAdmin(context);
  const selectSections = query.scope === 'all' ? selectTermSections : selectOwnSections;
  const page = await selectSections(context, query);
  // Any row proves that the term exists, so only an empty page needs the not_found check.
  if (page.items.length === 0 && query.termId) await getTerm(context, query.termId);
  return page;
}

export async function getSection(
  context: MemberContext,
  sectionId: string,
): Promise<SectionDetail> {
  const row = requireFound(await findSectionDetail(context, sectionId), `section ${sectionId}`);
  const { canManage } = requireSectionAccess(context, sectionId, row);
  const { isTermActive, isEnrolled, ...section } = row;
  const today = toCampusTime(context.now, context.timezone).date;
  const isArchived = isTermArchived({ endDate: row.termEndDate, isActive: isTermActive }, today);
  return { ...section, isArchived, canManage };
}
