import type { Announcement } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';

export function useAuthorName({ author }: Announcement): string {
  const { t } = useTranslation();
  return author.active ? author.fullName : `${author.fullName} ${t('common.formerMember')}`;
}
