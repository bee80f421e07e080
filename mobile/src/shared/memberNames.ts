import type { MemberSummary } from '@sivitas/contract';
import type { TFunction } from 'i18next';

/** `Ayu Lestari`, or `Ayu Lestari (former member)`. */
export function describeMemberName(t: TFunction, { fullName, active }: MemberSummary): string {
  return active ? fullName : `${fullName} ${t('common.formerMember')}`;
}
